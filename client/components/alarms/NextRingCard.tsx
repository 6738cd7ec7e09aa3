import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import type { NextMorning } from '@/domain/alarms/alarmList';
import type { Sunrise } from '@/domain/sun/sunrise';
import { dateAt, localTime, type Moment } from '@/domain/time';
import { useLocale } from '@/locales/locale';
import { sunrisePhrase } from '@/locales/phrases';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { ClockText } from '../ClockText';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { RingLadder } from '../RingLadder';
import { Eyebrow } from '../Section';

interface Props {
  next: NextMorning;
  moment: Moment;
  sunrise: Sunrise;
  /** A pass is under way, so a ring that is not there yet is no fault. */
  booking: boolean;
}

function BookedPill({ next, booking }: Pick<Props, 'next' | 'booking'>) {
  const { t } = useLocale();
  const wanted = next.steps.length;
  const booked = next.steps.filter((step) => step.booked).length;
  if (booked === wanted) {
    return <Chip accent="green" icon="check" label={t('alarms.ringsBooked', { count: booked })} />;
  }
  if (booking) return <Chip icon="clock" label={t('alarms.booking')} />;
  const label = booked > 0 ? t('alarms.someBooked', { booked, wanted }) : t('alarms.notBooked');
  return <Chip accent="red" icon="alert-triangle" label={label} />;
}

export function NextRingCard({ next, moment: { now, zone }, sunrise, booking }: Props) {
  const locale = useLocale();
  const { t } = locale;
  return (
    <Card lead>
      <View style={styles.head}>
        <Row spread wrap>
          <Eyebrow>{t('alarms.nextRing')}</Eyebrow>
          <BookedPill next={next} booking={booking} />
        </Row>
        <ClockText time={localTime(next.firstRingAt, zone)} size="display" />
        <Row spread wrap>
          <AppText size="small" color="secondary">
            {`${locale.relativeDay(next.date, dateAt(now, zone))} · `}
            <AppText size="small" weight="semibold" color="orange">
              {t('time.from', { duration: locale.timeLeft(next.firstRingAt - now) })}
            </AppText>
          </AppText>
          {typeof sunrise === 'number' && (
            <Row accessible role="img" aria-label={sunrisePhrase(locale, sunrise, zone)} gap={6}>
              <Icon name="sunrise" size={15} />
              <AppText digits size="small" color="secondary">
                {locale.digits(localTime(sunrise, zone))}
              </AppText>
            </Row>
          )}
        </Row>
      </View>
      <RingLadder
        steps={booking ? next.steps.map((step) => ({ ...step, booked: true })) : next.steps}
        zone={zone}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { marginBottom: space.xs },
});
