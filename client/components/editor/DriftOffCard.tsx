import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import {
  type AlarmSettings,
  BACKUP_RANGE,
  SECOND_CHECK_MINUTES,
  WINDOW_RANGE,
} from '@/domain/alarms/alarm';
import type { LadderStep } from '@/domain/rings/ladder';
import { useLocale } from '@/locales/locale';

import { CardList } from '../Card';
import { Column } from '../Layout';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { RingLadder } from '../RingLadder';
import { ChoiceRow } from './ChoiceRow';
import { Stepper } from './Stepper';
import { TileOptions } from './TileOptions';

type Values = Pick<AlarmSettings, 'windowMin' | 'backupCount' | 'secondCheckMin'>;

interface Props extends Values {
  /** The rings that saving would book. */
  steps: LadderStep[];
  zone: string;
  onChange(change: Partial<Values>): void;
}

export function DriftOffCard({
  windowMin,
  backupCount,
  secondCheckMin,
  steps,
  zone,
  onChange,
}: Props) {
  const { t } = useLocale();
  return (
    <CardList>
      <Stepper
        name={t('editor.window')}
        value={windowMin}
        text={t('time.minutes', { n: windowMin })}
        range={WINDOW_RANGE}
        onChange={(value) => onChange({ windowMin: value })}
      />
      <View>
        <ChoiceRow
          name={t('editor.backups')}
          value={backupCount}
          range={BACKUP_RANGE}
          onChange={(value) => onChange({ backupCount: value })}
        />
        <Column gap={space.sm} style={styles.underRow}>
          <RingLadder steps={steps} zone={zone} />
          {backupCount === 0 && <Notice accent="orange" text={t('editor.noBackups')} />}
        </Column>
      </View>
      <View style={styles.secondCheck}>
        <ListRow title={t('check.second')} detail={t('editor.secondCheckHint')} />
        <View style={styles.underRow}>
          <TileOptions
            label={t('check.second')}
            options={[null, ...SECOND_CHECK_MINUTES].map((n) => ({
              text: n === null ? t('editor.secondCheckOff') : t('time.minutes', { n }),
              selected: n === secondCheckMin,
              onPress: () => onChange({ secondCheckMin: n }),
            }))}
          />
        </View>
      </View>
    </CardList>
  );
}

const styles = StyleSheet.create({
  underRow: { padding: 14, paddingTop: space.xs },
  secondCheck: { paddingTop: 6 },
});
