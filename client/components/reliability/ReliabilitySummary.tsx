import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';
import type { Tally } from '@/domain/rings/report';
import { MINUTE, type Moment } from '@/domain/time';
import { useLocale } from '@/locales/locale';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { Row } from '../Layout';
import { Eyebrow } from '../Section';

interface Props {
  tally: Tally;
  checkedAt: number | null;
  moment: Moment;
  permitted: boolean;
  rescheduling: boolean;
  testing: boolean;
  onReschedule(): void;
  onTest(): void;
}

function Verdict({ wanted, wrong, missing }: Tally) {
  const { t } = useLocale();
  if (wrong === 0)
    return wanted > 0 && <Chip accent="green" icon="check" label={t('reliability.allBooked')} />;
  const label = t(wrong === missing ? 'reliability.missingCount' : 'reliability.wrongCount', {
    n: wrong,
  });
  return <Chip accent="red" icon="alert-triangle" label={label} />;
}

export function ReliabilitySummary(props: Props) {
  const {
    tally,
    checkedAt,
    moment: { now, zone },
    permitted,
  } = props;
  const { t, timeAt } = useLocale();
  const checked = (at: number) =>
    now - at < MINUTE
      ? t('reliability.checkedNow')
      : t('reliability.checkedAt', { time: timeAt(at, zone) });
  return (
    <Card lead style={styles.card}>
      <Row spread wrap>
        <Eyebrow>{checkedAt === null ? t('reliability.notChecked') : checked(checkedAt)}</Eyebrow>
        <Verdict {...tally} />
      </Row>
      <AppText size="title">
        {tally.wanted > 0
          ? t('reliability.summary', { booked: tally.booked, count: tally.wanted })
          : t('reliability.none')}
      </AppText>
      <AppText size="small" color="secondary">
        {t(permitted ? 'reliability.permissionOn' : 'reliability.permissionOff')}
      </AppText>
      <Row wrap style={styles.actions}>
        <Button
          label={t('reliability.reschedule')}
          busy={props.rescheduling}
          onPress={props.onReschedule}
          style={styles.main}
        />
        <Button
          look="secondary"
          icon="bell"
          label={t('kind.test')}
          disabled={!permitted || props.testing}
          onPress={props.onTest}
          style={styles.test}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs },
  actions: { marginTop: space.md, rowGap: space.sm },
  main: { flexGrow: 3, maxWidth: '100%' },
  test: { flexGrow: 1, maxWidth: '100%' },
});
