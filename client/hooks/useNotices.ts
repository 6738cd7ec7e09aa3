import type { Fault } from '@/domain/rings/verdict';
import { useLocale } from '@/locales/locale';
import { faultPhrases, unconfirmedPhrase } from '@/locales/verdictPhrases';
import { selectReadProblem, selectToday } from '@/store/selectors/record';
import { unconfirmedCleared } from '@/store/slices/agenda';
import { acceptDamage } from '@/store/thunks/reliability';

import { useZone } from './useMoment';
import { usePorts } from './usePorts';
import { useAppDispatch, useAppSelector } from './useStore';
import { useFaults, useRemedy } from './useVerdict';

/** A rebooking pass is under way. */
export const useIsRebooking = () => useAppSelector((state) => state.system.rebooking);

interface Notice {
  title?: string;
  text: string;
  accent?: 'red' | 'orange' | 'neutral';
  action?: { label: string; onPress(): void };
  onPress?(): void;
  onDismiss?(): void;
}

const compact = (items: (Notice | false | null)[]) => items.flatMap((item) => item || []);

/** Returns a function that turns a fault into a notice, with the button for its remedy. */
export function useFaultNotice() {
  const locale = useLocale();
  const zone = useZone();
  const { platform } = usePorts().device.about();
  const buttonFor = useRemedy();
  return (fault: Fault) => ({
    ...faultPhrases(locale, fault, { zone, platform }),
    accent: fault.outlook === 'willRing' ? ('orange' as const) : ('red' as const),
    action: fault.remedy === 'alarms' ? undefined : buttonFor(fault.remedy),
  });
}

/** Stored data that could not be read, with what the user can do about it. */
export function useDamageNotices() {
  const { t } = useLocale();
  const dispatch = useAppDispatch();
  const readProblem = useAppSelector(selectReadProblem);
  const damaged = useAppSelector((state) => state.agenda.notices.damage !== null);
  const orphaned = useAppSelector((state) => Boolean(state.agenda.notices.orphans?.length));
  const accept = () => dispatch(acceptDamage());
  return compact([
    readProblem && {
      text: t(readProblem === 'newer' ? 'errors.partNewer' : 'errors.partUnreadable'),
    },
    orphaned && {
      text: t('errors.orphans'),
      action: { label: t('errors.cancelOrphans'), onPress: accept },
    },
    damaged &&
      !orphaned && {
        text: t('errors.damaged'),
        action: { label: t('common.ok'), onPress: accept },
      },
  ]);
}

/** Notices for write errors, then for unreadable or damaged data. */
export function useStorageNotices() {
  const noticeFor = useFaultNotice();
  const unsaved = useFaults(({ cause }) => cause === 'unsaved');
  return compact([...unsaved.map(noticeFor), ...useDamageNotices()]);
}

/** Notices for urgent faults, then for unreadable or damaged data. */
export function useUrgentNotices() {
  const noticeFor = useFaultNotice();
  const faults = useFaults(({ urgent }) => urgent).map((fault) => {
    const notice = noticeFor(fault);
    const banner = { text: notice.title, onPress: notice.action?.onPress };
    return fault.cause === 'permission' ? banner : notice;
  });
  return compact([...faults, ...useDamageNotices()]);
}

/** The urgent notices, then a dismissible one if the latest morning was unconfirmed or silent. */
export function useListNotices() {
  const locale = useLocale();
  const dispatch = useAppDispatch();
  const { platform } = usePorts().device.about();
  const morning = useAppSelector(({ agenda }) => !agenda.waking && agenda.notices.unconfirmed);
  const today = useAppSelector(selectToday);
  return compact([
    ...useUrgentNotices(),
    morning && {
      text: unconfirmedPhrase(locale, morning, { today, platform }),
      accent: 'neutral',
      onDismiss: () => dispatch(unconfirmedCleared()),
    },
  ]);
}
