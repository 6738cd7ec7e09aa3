import { useLocale } from '@/locales/locale';
import { rebook } from '@/store/thunks/rebook';
import { acceptDamage } from '@/store/thunks/reliability';

import { usePermission } from './usePermission';
import { useAppDispatch, useAppSelector } from './useStore';

/** A rebooking pass is under way. */
export const useIsBooking = () => useAppSelector((state) => state.system.rebooking);

interface Trouble {
  text: string;
  action?: { label: string; onPress(): void };
  onPress?(): void;
}

const present = (items: (Trouble | false | null)[]) => items.flatMap((item) => item || []);

function useRetry() {
  const dispatch = useAppDispatch();
  return { label: useLocale().t('common.retry'), onPress: () => dispatch(rebook('userArrived')) };
}

/** What has gone wrong with the stored data, each with its remedy. */
export function useStorageTrouble() {
  const { t } = useLocale();
  const dispatch = useAppDispatch();
  const retry = useRetry();
  const unsaved = useAppSelector((state) => state.session.unsaved);
  const readProblem = useAppSelector((state) => state.session.readProblem);
  const damaged = useAppSelector((state) => state.agenda.notices.damage !== null);
  const orphaned = useAppSelector((state) => Boolean(state.agenda.notices.orphans?.length));
  const accept = () => dispatch(acceptDamage());
  return present([
    unsaved && { text: t('trouble.unsaved'), action: retry },
    readProblem && {
      text: t(readProblem === 'newer' ? 'trouble.partNewer' : 'trouble.partUnreadable'),
    },
    orphaned && {
      text: t('trouble.orphans'),
      action: { label: t('trouble.cancelOrphans'), onPress: accept },
    },
    damaged &&
      !orphaned && {
        text: t('trouble.damaged'),
        action: { label: t('common.ok'), onPress: accept },
      },
  ]);
}

/** The same, after whatever has gone wrong with the rings. */
export function useTrouble() {
  const { t } = useLocale();
  const retry = useRetry();
  const { granted, fix } = usePermission();
  const failure = useAppSelector((state) => state.system.failure);
  return present([
    !granted && { text: t('alarms.permissionOff'), onPress: fix },
    failure &&
      (granted || failure !== 'booking') && { text: t(`trouble.${failure}`), action: retry },
    ...useStorageTrouble(),
  ]);
}
