import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '@/constants/theme';
import type { WakeEvent } from '@/domain/record/wakeEvent';
import { useLocale } from '@/locales/locale';
import { dotted } from '@/locales/phrases';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon, IconTile } from '../Icon';
import { Column, Row } from '../Layout';
import { useRoom } from '../useRoom';

interface Props {
  event: WakeEvent;
  today: string;
}

export function EventRow({ event, today }: Props) {
  const locale = useLocale();
  const { t } = locale;
  const { largeText } = useRoom();
  const { date, outcome, backupsUsed, timeToRiseSec, zone } = event;
  const day =
    date.slice(0, 4) === today.slice(0, 4)
      ? locale.relativeDay(date, today)
      : locale.fullDate(date);
  const time = locale.timeAt(event.confirmedAt ?? event.firstRingAt, zone);
  const mark =
    outcome === 'missed' ? (
      <View style={styles.missed}>
        <Icon name="circle" />
      </View>
    ) : (
      <IconTile name={outcome === 'confirmed' ? 'check' : 'user-check'} accent="green" />
    );
  return (
    <Card accessible testID="morning" style={styles.row}>
      {!largeText && mark}
      <Column fill>
        <Row spread wrap={largeText}>
          <AppText weight="semibold">{dotted(day, event.label)}</AppText>
          {timeToRiseSec !== null && (
            <AppText size="small" weight="heavy" style={styles.rise}>
              {locale.duration(timeToRiseSec)}
            </AppText>
          )}
        </Row>
        <AppText size="caption" color="secondary">
          {dotted(
            t(`record.${outcome}At`, { time }),
            backupsUsed > 0
              ? t('record.backupsUsed', { count: backupsUsed })
              : t('record.noBackups'),
          )}
        </AppText>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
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
