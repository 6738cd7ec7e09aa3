import { shallowEqual } from 'react-redux';

import { findAlarm } from '@/domain/agenda/agenda';
import { type AlarmDraft, alarmFrom } from '@/domain/agenda/edits';
import type { Pause } from '@/domain/alarms/alarm';
import { sameValue } from '@/domain/sameValue';
import type { Moment } from '@/domain/time';
import { selectAlarmList, selectNextAlarm } from '@/store/selectors/alarms';
import {
  deleteAlarm,
  endPause,
  pauseAlarm,
  saveDraft,
  setPause,
  skipNext,
  switchOff,
  switchOn,
} from '@/store/thunks/alarms';

import { useAppDispatch, useAppSelector } from './useStore';

export type { SaveResult } from '@/store/thunks/alarms';

export const useAlarmList = () => useAppSelector(selectAlarmList);

export const useNextAlarm = () => useAppSelector(selectNextAlarm);

export const useNextMorning = () => useAppSelector((state) => selectNextAlarm(state)?.next ?? null);

export const useAlarm = (id: string) => useAppSelector((state) => findAlarm(state.agenda, id));

export const useLastChoices = () => useAppSelector((state) => state.profile.lastChoices);

/** The alarm as it would be if the draft were saved now. */
export const useDraftedAlarm = (draft: AlarmDraft, moment: Moment) =>
  useAppSelector((state) => alarmFrom(state.agenda, draft, moment), sameValue);

/** The ids of the alarms that have a morning under way. */
export const useLiveAlarmIds = () =>
  useAppSelector(
    (state) => state.agenda.waking?.mornings.map(({ alarmId }) => alarmId) ?? [],
    shallowEqual,
  );

export function useAlarmCommands() {
  const dispatch = useAppDispatch();
  return {
    save: (draft: AlarmDraft) => dispatch(saveDraft(draft)),
    switchOn: (id: string) => dispatch(switchOn(id)),
    switchOff: (id: string) => dispatch(switchOff(id)),
    remove: (id: string) => dispatch(deleteAlarm(id)),
    skipNext: (id: string) => dispatch(skipNext(id)),
    pause: (id: string, until: string) => dispatch(pauseAlarm(id, until)),
    setPause: (id: string, pause: Pause | null) => dispatch(setPause(id, pause)),
    endPause: (id: string) => dispatch(endPause(id)),
  };
}
