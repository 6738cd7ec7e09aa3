import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/constants/theme';
import type { Alarm } from '@/domain/alarms/alarm';
import { isAtRisk, type Verdict } from '@/domain/rings/verdict';
import { useLocale } from '@/locales/locale';
import { repeatName, spokenLabel } from '@/locales/phrases';
import { verdictLabel } from '@/locales/verdictPhrases';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { ClockText } from '../ClockText';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { VerdictChip } from '../reliability/VerdictChip';
import { Switch } from '../Switch';
import { Touchable } from '../Touchable';
import { type AlarmStatus, statusLine } from './alarmStatus';

export interface AlarmRowProps extends AlarmStatus {
  verdict: Verdict | null;
  onOpen(alarm: Alarm): void;
  onSwitch(alarm: Alarm, on: boolean): void;
}

export function AlarmRow(props: AlarmRowProps) {
  const { alarm, nextDate, pausedFrom, verdict, onOpen, onSwitch } = props;
  const locale = useLocale();
  const { t } = locale;
  const name = spokenLabel(locale.time(alarm), alarm.label);
  const status = statusLine(locale, props);
  const paused = 'paused' in status;
  const days = repeatName(locale, alarm.repeatDays);
  const method = t(`method.${alarm.checkMethod}`);
  const details = [
    alarm.rounds > 1 ? `${method} × ${alarm.rounds}` : method,
    alarm.secondCheckMin !== null && t('check.second'),
    alarm.snoozeLimit === 0 && t('alarms.noSnooze'),
    alarm.backupCount === 0 && t('alarms.noBackups'),
    // An edit can put a morning before the pause.
    nextDate &&
      pausedFrom &&
      pausedFrom > nextDate &&
      t('pause.from', { day: locale.day(pausedFrom) }),
  ].flatMap((detail) => detail || []);
  const risk = verdict && isAtRisk(verdict) && verdictLabel(locale, verdict);
  return (
    <View>
      <Touchable
        label={spokenLabel(name, status.text, days, ...details, risk)}
        onPress={() => onOpen(alarm)}
        style={styles.target}
      >
        <Card style={styles.card}>
          <ClockText time={alarm} size="numeral" color={alarm.enabled ? 'text' : 'secondary'} />
          <AppText size="small" color="secondary">
            <AppText size="small" weight="semibold">
              {alarm.label}
            </AppText>
            {alarm.label && ' · '}
            {paused && <Icon name="pause" size={13} color="orange" />}
            <AppText size="small" color={status.color}>
              {paused ? `\u00a0${status.text}` : status.text}
            </AppText>
          </AppText>
          <Row wrap style={styles.chips}>
            <Chip label={days} accent={alarm.enabled ? 'orange' : undefined} />
            {details.map((detail) => (
              <Chip key={detail} label={detail} />
            ))}
            <VerdictChip verdict={verdict} onlyAtRisk />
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
