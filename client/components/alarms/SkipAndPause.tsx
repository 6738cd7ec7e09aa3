import { useState } from 'react';

import type { Alarm } from '@/domain/alarms/alarm';
import { firstMorningOff } from '@/domain/alarms/pause';
import { addDays, dateAt, type Moment, weekdayOf } from '@/domain/time';
import { type Locale, useLocale } from '@/locales/locale';
import { pausePhrase } from '@/locales/phrases';

import { ButtonPair } from './ButtonPair';
import { DaySheet } from './DaySheet';

interface Props {
  alarm: Alarm;
  nextDate: string;
  moment: Moment;
  onSkip(): void;
  onPause(until: string): void;
  onEndPause(): void;
}

/** "Fri" within a week, and "Mar 29" after it. Korean and Chinese weekdays fit whole. */
function shortDay(locale: Locale, date: string, { now, zone }: Moment) {
  if (date >= addDays(dateAt(now, zone), 7)) return locale.monthDay(date);
  const name = locale.weekdayName(weekdayOf(date));
  return name.length <= 3 ? name : locale.weekdayShort(weekdayOf(date));
}

/** The Skip and Pause buttons of a repeating alarm. */
export function SkipAndPause({ alarm, nextDate, moment, onSkip, onPause, onEndPause }: Props) {
  const locale = useLocale();
  const { t } = locale;
  const [picking, setPicking] = useState(false);
  const day = shortDay(locale, nextDate, moment);
  const from = firstMorningOff(alarm, nextDate, moment);
  const paused = from < nextDate;
  const label = alarm.label.trim();
  return (
    <>
      <ButtonPair
        buttons={[
          { icon: 'skip-forward', label: t('pause.skip', { day }), onPress: onSkip },
          { icon: 'pause', label: t('pause.open'), onPress: () => setPicking(true) },
        ]}
      />
      {picking && (
        <DaySheet
          title={label ? t('pause.title', { label }) : t('pause.titleUnnamed')}
          hint={t('pause.hint')}
          moment={moment}
          first={addDays(from, 1)}
          initial={paused ? nextDate : null}
          bandFrom={from}
          describe={(until) =>
            pausePhrase(locale, alarm, { from, until, zone: moment.zone }, moment)
          }
          confirmLabel={t('pause.confirm')}
          onConfirm={onPause}
          clear={paused ? { label: t('pause.end'), onPress: onEndPause } : null}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
