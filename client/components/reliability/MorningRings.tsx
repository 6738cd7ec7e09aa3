import { StyleSheet } from 'react-native';

import { space, tint } from '@/constants/theme';
import type { ReportedMorning, ReportedRing } from '@/domain/rings/report';
import { useLocale } from '@/locales/locale';
import { joinWithDots, spokenLabel, toneName } from '@/locales/phrases';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { IntensityBars } from '../IntensityBars';
import { Row } from '../Layout';

interface LineProps {
  ring: ReportedRing;
  zone: string;
  /** The verdict has no faults, so a booked ring may be green. */
  allClear: boolean;
}

function RingLine({ ring, zone, allClear }: LineProps) {
  const { t, timeAt, uses24Hours } = useLocale();
  const right = ring.status === 'booked';
  const time = timeAt(ring.fireAt, zone);
  const kind = t(`kind.${ring.kind}`);
  const intensity = t(`intensity.${ring.intensity}`);
  const status = t(`reliability.status.${ring.status}`, { time: timeAt(ring.wantedAt, zone) });
  return (
    <Row
      accessible
      role="group"
      aria-label={spokenLabel(time, kind, intensity, status)}
      testID="ring"
      spread
      wrap
    >
      <Row wrap>
        {right ? (
          <Icon name="check-circle" size={17} color={allClear ? 'green' : 'secondary'} />
        ) : (
          <Icon name="alert-triangle" size={17} color="redText" />
        )}
        <AppText weight="heavy" style={{ minWidth: uses24Hours ? 50 : 72 }}>
          {time}
        </AppText>
        <AppText size="small">{kind}</AppText>
      </Row>
      <Row>
        <AppText
          size="caption"
          weight={right ? 'regular' : 'semibold'}
          color={right ? 'secondary' : 'redText'}
        >
          {right ? intensity : status}
        </AppText>
        {ring.status !== 'missing' && <IntensityBars intensity={ring.intensity} />}
      </Row>
    </Row>
  );
}

interface Props extends Omit<LineProps, 'ring'> {
  morning: ReportedMorning;
  label: string;
}

/** The rings that the system holds, or should hold, for one morning. */
export function MorningRings({ morning, label, ...line }: Props) {
  const locale = useLocale();
  const faulty = morning.rings.some(({ status }) => status !== 'booked');
  return (
    <Card style={[styles.card, faulty && styles.faulty]}>
      <Row spread wrap>
        <AppText weight="heavy">{label}</AppText>
        <Row gap={5}>
          <Icon name="music" size={13} />
          <AppText size="small" color="secondary">
            {joinWithDots(...new Set(morning.rings.map(({ toneId }) => toneName(locale, toneId))))}
          </AppText>
        </Row>
      </Row>
      {morning.rings.map((ring, index) => (
        <RingLine key={index} ring={ring} {...line} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 11, paddingTop: space.md },
  faulty: { borderColor: tint('red', 0.5) },
});
