import type { Fault, Remedy } from '@/domain/rings/verdict';
import { sameValue } from '@/domain/sameValue';
import { useLocale } from '@/locales/locale';
import { selectPermission } from '@/store/selectors/rings';
import { selectAlarmVerdict, selectStrayRingAt, selectVerdict } from '@/store/selectors/verdict';
import { rebook } from '@/store/thunks/rebook';
import { fixPermission, openSettings } from '@/store/thunks/reliability';

import { useAppDispatch, useAppSelector } from './useStore';

export const useVerdict = () => useAppSelector(selectVerdict, sameValue);

/** Some of the verdict's faults, for a screen that need not render when the rest of it changes. */
export const useFaults = (isWanted: (fault: Fault) => boolean) =>
  useAppSelector((state) => selectVerdict(state).faults.filter(isWanted), sameValue);

/** Null for an alarm with no morning ahead. */
export const useAlarmVerdict = (alarmId: string) =>
  useAppSelector((state) => selectAlarmVerdict(state, alarmId), sameValue);

/** When a ring that a skip, pause, edit or switch should have removed will still sound. */
export const useStrayRing = (alarmId: string) =>
  useAppSelector((state) => selectStrayRingAt(state, alarmId));

/** Gives the button that carries out a remedy. Going to the list of alarms is up to the screen. */
export function useRemedy() {
  const { t } = useLocale();
  const dispatch = useAppDispatch();
  const canAsk = useAppSelector(selectPermission) === 'undetermined';
  return (remedy: Exclude<Remedy, 'alarms'>): { label: string; onPress(): Promise<unknown> } => {
    switch (remedy) {
      case 'retry':
        return { label: t('common.retry'), onPress: () => dispatch(rebook('userArrived')) };
      case 'permission':
        return {
          label: t(canAsk ? 'welcome.allow' : 'common.openSettings'),
          onPress: () => dispatch(fixPermission()),
        };
      default:
        return { label: t('common.openSettings'), onPress: () => dispatch(openSettings(remedy)) };
    }
  };
}
