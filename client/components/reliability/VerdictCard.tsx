import { StyleSheet } from 'react-native';

import { glow, space, tint } from '@/constants/theme';
import { isStale, type Verdict } from '@/domain/rings/verdict';
import { useLocale } from '@/locales/locale';
import { spokenLabel } from '@/locales/phrases';

import { useAnnouncement } from '../Announcer';
import { AppText } from '../AppText';
import { Button, type ButtonAction } from '../Button';
import { Card } from '../Card';
import { Column, Row } from '../Layout';
import { CapsHeading } from '../Section';
import { accentOf, VerdictChip } from './VerdictChip';

interface Props {
  verdict: Verdict;
  /** When the system last answered, in words. */
  checked: string;
  /** The worst fault in words, if there is one. */
  cause?: { title: string; text: string };
  remedy?: ButtonAction;
  /** Absent while no ring can be booked. */
  test?: { book(): void; busy: boolean; booked: boolean; failed: boolean };
}

function TestNote({ booked, failed }: NonNullable<Props['test']>) {
  const { t } = useLocale();
  const result = (booked && t('reliability.testBooked')) || (failed && t('reliability.testFailed'));
  useAnnouncement(result || '');
  if (!result) {
    return (
      <AppText size="caption" color="secondary">
        {t('reliability.testHint')}
      </AppText>
    );
  }
  return (
    <AppText size="caption" weight="heavy" color={booked ? 'orange' : 'redText'}>
      {result}
    </AppText>
  );
}

/** The verdict, its worst cause, and the remedy. With nothing to fix, the test ring is the action. */
export function VerdictCard({ verdict, checked, cause, remedy, test }: Props) {
  const { t } = useLocale();
  const { outlook, booked, wanted } = verdict;
  const accent = accentOf(verdict);
  const label = t(`verdict.${outlook}`);
  const title = cause?.title ?? t('verdict.allClear');
  useAnnouncement(spokenLabel(label, title));
  return (
    <Card
      lead
      testID="verdict"
      style={accent && { borderColor: tint(accent, 0.4), ...glow(accent, 0.1) }}
    >
      <Row spread wrap>
        <CapsHeading maxScale={1.3}>{checked}</CapsHeading>
        <VerdictChip verdict={verdict} label={label} />
      </Row>
      <AppText role="heading" aria-level={2} size="title" maxScale={1.15}>
        {title}
      </AppText>
      <Column gap={space.xs}>
        {cause && <AppText size="small">{cause.text}</AppText>}
        {!isStale(verdict) && (
          <AppText size="small" color="secondary">
            {wanted > 0
              ? t('reliability.summary', { booked, count: wanted })
              : t('reliability.none')}
          </AppText>
        )}
      </Column>
      <Row wrap style={styles.actions}>
        {remedy && <Button {...remedy} style={styles.action} />}
        {test && (
          <Button
            look={remedy ? 'secondary' : 'primary'}
            icon="bell"
            label={t('kind.test')}
            busy={test.busy}
            disabled={test.booked}
            onPress={test.book}
            style={styles.action}
          />
        )}
      </Row>
      {test && <TestNote {...test} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { marginVertical: space.xs, rowGap: space.sm },
  action: { flexGrow: 1, maxWidth: '100%' },
});
