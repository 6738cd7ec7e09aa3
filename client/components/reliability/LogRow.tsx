import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';
import { isFault, type LogLine } from '@/domain/log';
import type { Platform } from '@/domain/rings/readiness';
import { useLocale } from '@/locales/locale';
import { logPhrases } from '@/locales/logPhrases';
import { spokenLabel } from '@/locales/phrases';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Column, Row } from '../Layout';
import { useScreenLayout } from '../useScreenLayout';

const ICONS: Partial<Record<LogLine['type'], IconName>> = {
  rang: 'bell',
  mayHaveRung: 'help-circle',
  stop: 'stop-circle',
  snooze: 'moon',
  clock: 'clock',
  restart: 'power',
  confirmed: 'check-circle',
  honestExit: 'check-circle',
};

interface Props {
  line: LogLine;
  zone: string;
  platform: Platform;
}

export function LogRow({ line, zone, platform }: Props) {
  const locale = useLocale();
  const { largeText } = useScreenLayout();
  const { title, detail } = logPhrases(locale, line, platform);
  const at = locale.timeAt(line.at, zone);
  const time = (
    <AppText size="small" weight="heavy" style={styles.time}>
      {at}
    </AppText>
  );
  return (
    <Row
      accessible
      role="group"
      aria-label={spokenLabel(at, title, detail)}
      testID="log-line"
      gap={space.md}
      style={styles.row}
    >
      <Icon
        name={ICONS[line.type] ?? 'alert-triangle'}
        color={isFault(line) ? 'redText' : 'secondary'}
      />
      <Column fill>
        {largeText && time}
        <AppText size="small" weight="semibold">
          {title}
        </AppText>
        {detail !== '' && (
          <AppText size="caption" color="secondary">
            {detail}
          </AppText>
        )}
      </Column>
      {!largeText && time}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingVertical: space.sm, paddingHorizontal: 14 },
  time: { flexShrink: 0 },
});
