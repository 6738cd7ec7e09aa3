import { useLocale } from '@/locales/locale';
import { sentences } from '@/locales/phrases';

import { Dialog } from '../Dialog';
import { HonestExitDialog } from '../HonestExitDialog';

interface Props {
  /** The alarm has a morning under way. */
  live: boolean;
  repeating: boolean;
  lockedOut: boolean;
  onSwitchOff(): void;
  onEndToday(): void;
  onClose(): void;
}

/** Asks before switching off an alarm that is under way, or that could not be switched on again. */
export function SwitchOffDialog({
  live,
  repeating,
  lockedOut,
  onSwitchOff,
  onEndToday,
  onClose,
}: Props) {
  const { t } = useLocale();
  const warning = lockedOut && t('alarms.lockedBody');
  if (live && repeating) {
    return (
      <Dialog
        atTop
        icon="sun"
        accent="green"
        title={t('check.reallyUpTitle')}
        body={sentences(t('alarms.endTodayBody'), warning)}
        confirm={{ label: t('alarms.endToday'), onPress: onEndToday }}
        alternative={{ label: t('alarms.switchOffAll'), onPress: onSwitchOff }}
        closeLabel={t('common.cancel')}
        onClose={onClose}
      />
    );
  }
  if (live) return <HonestExitDialog also={warning} onConfirm={onSwitchOff} onClose={onClose} />;
  return (
    <Dialog
      icon="lock"
      title={t('alarms.lockedTitle')}
      body={t('alarms.lockedBody')}
      confirm={{ label: t('alarms.switchOff'), onPress: onSwitchOff }}
      closeLabel={t('common.cancel')}
      onClose={onClose}
    />
  );
}
