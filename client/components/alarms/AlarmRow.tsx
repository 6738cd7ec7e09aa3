import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/constants/theme';
import type { Alarm } from '@/domain/alarms/alarm';
import { useLocale } from '@/locales/locale';
import { repeatName, spoken } from '@/locales/phrases';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { ClockText } from '../ClockText';
import { Row } from '../Layout';
import { Switch } from '../Switch';
import { Touchable } from '../Touchable';

interface Props {
  alarm: Alarm;
  nextDate: string | null;
  skippedDate: string | null;
  /** The system does not hold its next ring. */
  unbooked: boolean;
  onOpen(alarm: Alarm): void;
  onSwitch(alarm: Alarm, on: boolean): void;
}

export function AlarmRow({ alarm, nextDate, skippedDate, unbooked, onOpen, onSwitch }: Props) {
  const locale = useLocale();
  const { t } = locale;
  const name = spoken(locale.time(alarm), alarm.label);
  const state = nextDate ? locale.day(nextDate) : t(alarm.enabled ? 'time.today' : 'alarms.off');
  const days = repeatName(locale, alarm.repeatDays);
  const method = t(`method.${alarm.checkMethod}`);
  const skip = skippedDate && t('alarms.skips', { day: locale.day(skippedDate) });
  return (
    <View>
      <Touchable
        label={spoken(name, state, days, method, skip, unbooked && t('alarms.notBooked'))}
        onPress={() => onOpen(alarm)}
        style={styles.target}
      >
        <Card style={styles.card}>
          <ClockText time={alarm} size="numeral" color={alarm.enabled ? 'text' : 'secondary'} />
          <AppText size="small" color="secondary">
            <AppText size="small" weight="semibold">
              {alarm.label}
            </AppText>
            {alarm.label ? ` · ${state}` : state}
          </AppText>
          <Row wrap style={styles.chips}>
            <Chip label={days} accent={alarm.enabled ? 'orange' : undefined} />
            <Chip label={method} />
            {skip ? <Chip label={skip} icon="skip-forward" /> : null}
            {unbooked && <Chip label={t('alarms.notBooked')} accent="red" icon="alert-triangle" />}
          </Row>
        </Card>
      </Touchable>
      <View style={styles.switch}>
        <Switch label={name} on={alarm.enabled} onChange={(on) => onSwitch(alarm, on)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: radius.card },
  card: { gap: 0, paddingTop: 10, paddingBottom: 14 },
  chips: { marginTop: space.sm },
  switch: { position: 'absolute', top: 14, right: space.lg },
});
