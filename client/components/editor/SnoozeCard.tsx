import { type AlarmSettings, SNOOZE_LIMIT_RANGE, SNOOZE_RANGE } from '@/domain/alarms/alarm';
import { useLocale } from '@/locales/locale';

import { CardList } from '../Card';
import { Stepper } from './Stepper';

/** The step after the highest limit. */
const NO_LIMIT = SNOOZE_LIMIT_RANGE.max + 1;

type Values = Pick<AlarmSettings, 'snoozeMin' | 'snoozeLimit'>;

export function SnoozeCard({
  snoozeMin,
  snoozeLimit,
  onChange,
}: Values & { onChange(change: Partial<Values>): void }) {
  const { t } = useLocale();
  const limitText =
    snoozeLimit === null ? t('editor.noLimit') : t('editor.times', { count: snoozeLimit });
  return (
    <CardList>
      <Stepper
        name={t('editor.snoozeLength')}
        title={t('editor.length')}
        value={snoozeMin}
        text={t('time.minutes', { n: snoozeMin })}
        range={SNOOZE_RANGE}
        onChange={(value) => onChange({ snoozeMin: value })}
      />
      <Stepper
        name={t('editor.snoozeLimit')}
        title={t('editor.atMost')}
        value={snoozeLimit ?? NO_LIMIT}
        text={limitText}
        range={{ ...SNOOZE_LIMIT_RANGE, max: NO_LIMIT }}
        onChange={(value) => onChange({ snoozeLimit: value === NO_LIMIT ? null : value })}
      />
    </CardList>
  );
}
