import { StyleSheet } from 'react-native';

import { type AlarmSettings, SNOOZE_RANGE, WINDOW_RANGE } from '@/domain/alarms/alarm';
import { useLocale } from '@/locales/locale';

import { CardList } from '../Card';
import { ListRow } from '../ListRow';
import { Option, OptionGroup } from '../Option';
import { Stepper } from './Stepper';

type Values = Pick<AlarmSettings, 'snoozeMin' | 'windowMin' | 'backupCount'>;

export function DriftOffCard({
  snoozeMin,
  windowMin,
  backupCount,
  onChange,
}: Values & { onChange(change: Partial<Values>): void }) {
  const { t } = useLocale();
  return (
    <CardList>
      <Stepper
        name={t('editor.snooze')}
        minutes={snoozeMin}
        range={SNOOZE_RANGE}
        onChange={(minutes) => onChange({ snoozeMin: minutes })}
      />
      <Stepper
        name={t('editor.window')}
        minutes={windowMin}
        range={WINDOW_RANGE}
        onChange={(minutes) => onChange({ windowMin: minutes })}
      />
      <ListRow title={t('editor.backups')}>
        <OptionGroup label={t('editor.backups')}>
          {[0, 1, 2].map((count) => (
            <Option
              key={count}
              text={String(count)}
              selected={count === backupCount}
              onPress={() => onChange({ backupCount: count })}
              style={styles.count}
            />
          ))}
        </OptionGroup>
      </ListRow>
    </CardList>
  );
}

const styles = StyleSheet.create({
  count: { width: 47.3 },
});
