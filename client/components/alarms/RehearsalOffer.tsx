import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/locales/locale';

import { CardList } from '../Card';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { ButtonPair } from './ButtonPair';

interface Props {
  stage: 'offered' | 'booked' | 'failed';
  busy: boolean;
  onAccept(): void;
  onDecline(): void;
}

export function RehearsalOffer({ stage, busy, onAccept, onDecline }: Props) {
  const { t } = useLocale();
  if (stage === 'booked') return <Notice accent="orange" text={t('reliability.testBooked')} />;
  return (
    <CardList>
      <View>
        <ListRow
          strong
          icon="bell"
          title={t('alarms.rehearseTitle')}
          detail={t('alarms.rehearseBody')}
        />
        <View style={styles.actions}>
          {stage === 'failed' && <Notice text={t('reliability.testFailed')} />}
          <ButtonPair
            buttons={[
              { look: 'tinted', label: t('alarms.rehearse'), busy, onPress: onAccept },
              { label: t('alarms.noThanks'), onPress: onDecline },
            ]}
          />
        </View>
      </View>
    </CardList>
  );
}

const styles = StyleSheet.create({
  actions: { gap: 10, padding: 14, paddingTop: 0 },
});
