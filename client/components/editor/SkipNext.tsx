import { type Alarm, nextOccurrence, repeats } from '@/domain/alarms/alarm';
import { unspentPause } from '@/domain/alarms/pause';
import type { Moment } from '@/domain/time';
import { useLocale } from '@/locales/locale';
import { sentences } from '@/locales/phrases';

import { Button } from '../Button';
import { Notice } from '../Notice';

interface Props {
  alarm: Alarm;
  moment: Moment;
  onSkip(): void;
  onUndo(): void;
}

/** Skips the saved alarm's next morning at once, with no need to save. */
export function SkipNext({ alarm, moment, onSkip, onUndo }: Props) {
  const { t, day } = useLocale();
  const skipped = unspentPause(alarm, moment);
  if (skipped) {
    const text = sentences(t('editor.skipped', { day: day(skipped.from) }));
    return (
      <Notice accent="orange" text={text} action={{ label: t('editor.undo'), onPress: onUndo }} />
    );
  }
  const next = repeats(alarm) ? nextOccurrence(alarm, moment) : null;
  return (
    next && (
      <Button
        look="secondary"
        icon="skip-forward"
        label={t('editor.skip', { day: day(next.date) })}
        onPress={onSkip}
      />
    )
  );
}
