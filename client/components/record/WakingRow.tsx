import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '@/constants/theme';
import { type RecordedWaking, roundTimeToRise } from '@/domain/record/record';
import { useLocale } from '@/locales/locale';
import { joinWithDots } from '@/locales/phrases';

import { AppText } from '../AppText';
import { Icon, IconTile } from '../Icon';
import { Column, Row } from '../Layout';
import { useScreenLayout } from '../useScreenLayout';

interface Props {
  waking: RecordedWaking;
  today: string;
}

export function WakingRow({ waking, today }: Props) {
  const locale = useLocale();
  const { t } = locale;
  const { largeText } = useScreenLayout();
  const { date, label, otherAlarms, outcome, snoozes, backupsUsed, timeToRiseSec, zone } = waking;
  const alarms = otherAlarms > 0 ? `${label || t('common.alarm')} +\u00A0${otherAlarms}` : label;
  const time = locale.timeAt(waking.confirmedAt ?? waking.firstRingAt, zone);
  const mark =
    outcome === 'missed' ? (
      <View style={styles.missed}>
        <Icon name="circle" />
      </View>
    ) : (
      <IconTile name={outcome === 'confirmed' ? 'check' : 'user-check'} accent="green" />
    );
  const rise = timeToRiseSec !== null && (
    <AppText weight="heavy" style={styles.rise}>
      {locale.duration(roundTimeToRise(timeToRiseSec))}
    </AppText>
  );
  return (
    <Row accessible testID="morning" gap={space.md} style={styles.row}>
      {!largeText && mark}
      <Column fill>
        <AppText weight="semibold">{joinWithDots(locale.relativeDay(date, today), alarms)}</AppText>
        <AppText size="small" color="secondary">
          {joinWithDots(
            t(`record.${outcome}At`, { time }),
            snoozes > 0 && t('record.snoozes', { count: snoozes }),
            backupsUsed > 0 && t('record.backupsUsed', { count: backupsUsed }),
          )}
        </AppText>
        {largeText && rise}
      </Column>
      {!largeText && rise}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10, paddingHorizontal: 14 },
  rise: { flexShrink: 0 },
  missed: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: colors.border,
  },
});
