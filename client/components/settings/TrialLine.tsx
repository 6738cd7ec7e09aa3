import { StyleSheet } from 'react-native';

import { space, TOUCH_TARGET } from '@/constants/theme';
import { REMINDER_DAYS } from '@/domain/trial';
import { useLocale } from '@/locales/locale';
import { spokenLabel } from '@/locales/phrases';

import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

interface Props {
  unlocked: boolean;
  daysLeft: number;
  onUnlock(): void;
}

/** A quiet line in the trial's last days and after it. */
export function TrialLine({ unlocked, daysLeft, onUnlock }: Props) {
  const { t } = useLocale();
  if (unlocked || daysLeft > REMINDER_DAYS) return null;
  const text = daysLeft > 0 ? t('settings.endsSoon', { count: daysLeft }) : t('settings.hasEnded');
  return (
    <Touchable
      label={spokenLabel(text, t('settings.unlock'))}
      onPress={onUnlock}
      style={styles.line}
    >
      <AppText size="small" color="secondary">
        {text}
      </AppText>
      <AppText size="small" weight="heavy" color="orange">
        {t('settings.unlock')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.xs,
  },
});
