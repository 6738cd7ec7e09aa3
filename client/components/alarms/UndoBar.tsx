import { StyleSheet } from 'react-native';

import { colors, radius, space } from '@/constants/theme';
import { useLocale } from '@/locales/locale';
import { joinWithDots } from '@/locales/phrases';

import { useAnnouncement } from '../Announcer';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Row } from '../Layout';
import { TAB_BAR_CLEARANCE } from '../Page';
import { useScreenLayout } from '../useScreenLayout';
import { type AlarmStatus, statusLine } from './alarmStatus';

/** The space that a list leaves at its end while the bar is shown. */
export const UNDO_BAR_CLEARANCE = 88;

export interface UndoBarProps extends AlarmStatus {
  onUndo(): void;
  onClose(): void;
}

/** Follows a skip or a pause. It floats above the tab bar, so it moves nothing. */
export function UndoBar({ onUndo, onClose, ...status }: UndoBarProps) {
  const locale = useLocale();
  const { t } = locale;
  const text = joinWithDots(status.alarm.label, statusLine(locale, status).text);
  const { gutter, bottom } = useScreenLayout();
  useAnnouncement(text);
  const place = { left: gutter, right: gutter, bottom: bottom + TAB_BAR_CLEARANCE };
  return (
    <Row role="alert" gap={space.xs} style={[styles.bar, place]}>
      <AppText size="small" weight="semibold" maxScale={1.25} style={styles.text}>
        {text}
      </AppText>
      <Button small look="link" label={t('pause.undo')} onPress={onUndo} />
      <Button iconOnly look="quiet" icon="x" label={t('common.close')} onPress={onClose} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    paddingVertical: 6,
    paddingLeft: 14,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.titleBar,
    boxShadow: `0 0 16px 4px ${colors.page}`,
  },
  text: { flex: 1 },
});
