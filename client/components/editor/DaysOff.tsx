import type { Alarm, Pause } from '@/domain/alarms/alarm';
import { pauseThrough, pauseUntil } from '@/domain/alarms/pause';
import type { Moment } from '@/domain/time';
import { useLocale } from '@/locales/locale';
import { pausePhrase } from '@/locales/phrases';

import { SkipAndPause } from '../alarms/SkipAndPause';
import { Notice } from '../Notice';

interface Props {
  alarm: Alarm;
  nextDate: string;
  moment: Moment;
  onChange(pause: Pause | null): void;
}

/** Skip and Pause as part of the draft. Nothing is left out until it is saved. */
export function DaysOff({ alarm, nextDate, moment, onChange }: Props) {
  const locale = useLocale();
  return (
    <>
      <SkipAndPause
        alarm={alarm}
        nextDate={nextDate}
        moment={moment}
        onSkip={() => onChange(pauseThrough(alarm, nextDate, moment))}
        onPause={(until) => onChange(pauseUntil(alarm, nextDate, until, moment))}
        onEndPause={() => onChange(null)}
      />
      {alarm.pause && (
        <Notice
          accent="orange"
          text={pausePhrase(locale, alarm, alarm.pause, moment)}
          action={{ label: locale.t('pause.undo'), onPress: () => onChange(null) }}
        />
      )}
    </>
  );
}
