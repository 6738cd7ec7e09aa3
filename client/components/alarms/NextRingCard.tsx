import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Alarm } from '@/domain/alarms/alarm';
import type { NextMorning } from '@/domain/alarms/alarmList';
import type { Verdict } from '@/domain/rings/verdict';
import type { Sunrise } from '@/domain/sun/sunrise';
import { dateAt, localTime, type Moment } from '@/domain/time';
import { type Locale, useLocale } from '@/locales/locale';
import { joinWithDots, sunrisePhrase, taskPhrase } from '@/locales/phrases';

import { AppText } from '../AppText';
import { ClockText } from '../ClockText';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { VerdictChip } from '../reliability/VerdictChip';
import { RingLadder } from '../RingLadder';
import { CapsHeading } from '../Section';
import { useScreenLayout } from '../useScreenLayout';
import { LeadCard } from './LeadCard';

interface Props extends PropsWithChildren {
  alarm: Alarm;
  next: NextMorning;
  verdict: Verdict | null;
  moment: Moment;
  sunrise: Sunrise;
  /** A rebooking pass is running, so a ring that is not booked yet is not shown as missing. */
  rebooking: boolean;
}

/** "Solve 3 problems within 5 min, or it rings louder." */
function checkSummary(locale: Locale, alarm: Alarm) {
  const { t } = locale;
  const values = {
    task: taskPhrase(locale, alarm),
    window: t('time.minutes', { n: alarm.windowMin }),
  };
  if (alarm.backupCount === 0) return t('alarms.asksOnly', values);
  return t(alarm.intensity === 'strong' ? 'alarms.asksOrAgain' : 'alarms.asksOrLouder', values);
}

/** The next morning, and whether it will ring. Children are its actions. */
export function NextRingCard({
  alarm,
  next,
  verdict,
  moment,
  sunrise,
  rebooking,
  children,
}: Props) {
  const { now, zone } = moment;
  const locale = useLocale();
  const { t } = locale;
  const { narrow, largeText } = useScreenLayout();
  const longLabel = alarm.label.length > (narrow ? 10 : 16);
  return (
    <LeadCard>
      <View>
        <Row spread wrap={largeText} style={styles.heading}>
          <CapsHeading>{joinWithDots(t('alarms.nextRing'), !longLabel && alarm.label)}</CapsHeading>
          <VerdictChip verdict={verdict} />
        </Row>
        <ClockText time={localTime(next.firstRingAt, zone)} size="display" />
        {longLabel && (
          <AppText size="small" weight="semibold">
            {alarm.label}
          </AppText>
        )}
        <Row spread wrap={largeText}>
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
        steps={rebooking ? next.steps.map((step) => ({ ...step, booked: true })) : next.steps}
        zone={zone}
      />
      <AppText size="caption" color="secondary">
        {checkSummary(locale, alarm)}
      </AppText>
      {children}
    </LeadCard>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: 32 },
});
