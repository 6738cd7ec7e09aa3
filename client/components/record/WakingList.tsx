import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import type { RecordedWaking } from '@/domain/record/record';
import { useLocale } from '@/locales/locale';

import { AppText } from '../AppText';
import { Button, type ButtonAction } from '../Button';
import { CardList } from '../Card';
import { Row } from '../Layout';
import { CapsHeading } from '../Section';
import { WakingRow } from './WakingRow';

interface Props {
  title: string;
  action: ButtonAction;
  wakings: RecordedWaking[];
  today: string;
}

/** The wakings of one week or day, under a heading with an action. */
export function WakingList({ title, action, wakings, today }: Props) {
  const { t } = useLocale();
  return (
    <View role="group" aria-label={title} style={styles.list}>
      <Row spread wrap>
        <CapsHeading>{title}</CapsHeading>
        <Button small look="link" {...action} />
      </Row>
      {wakings.length === 0 ? (
        <AppText color="secondary">{t('record.emptyDay')}</AppText>
      ) : (
        <CardList>
          {wakings.map((waking, index) => (
            <WakingRow key={index} waking={waking} today={today} />
          ))}
        </CardList>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The action's touch target already leaves room above the heading.
  list: { marginTop: -space.xs },
});
