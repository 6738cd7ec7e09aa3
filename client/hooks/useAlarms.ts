import { shallowEqual } from 'react-redux';

import { findAlarm } from '@/domain/agenda/agenda';
import type { AlarmSettings } from '@/domain/alarms/alarm';
import { selectAlarmList, selectNextAlarm } from '@/store/selectors/alarms';
import {
  deleteAlarm,
  saveAlarm,
  skipNext,
  switchOff,
  switchOn,
  endPause,
} from '@/store/thunks/alarms';

import { useAppDispatch, useAppSelector } from './useStore';

export type { SaveResult } from '@/store/thunks/alarms';

export const useAlarmList = () => useAppSelector(selectAlarmList);

export const useNextMorning = () => useAppSelector((state) => selectNextAlarm(state)?.next ?? null);

export const useAlarm = (id: string) => useAppSelector((state) => findAlarm(state.agenda, id));

/** The ids of the alarms that have a morning under way. */
export const useLiveAlarmIds = () =>
  useAppSelector(
    (state) => state.agenda.waking?.mornings.map(({ alarmId }) => alarmId) ?? [],
    shallowEqual,
  );

export function useAlarmCommands() {
  const dispatch = useAppDispatch();
  return {
    save: (id: string, settings: AlarmSettings) => dispatch(saveAlarm(id, settings)),
    switchOn: (id: string) => dispatch(switchOn(id)),
    switchOff: (id: string) => dispatch(switchOff(id)),
    remove: (id: string) => dispatch(deleteAlarm(id)),
    skipNext: (id: string) => dispatch(skipNext(id)),
    endPause: (id: string) => dispatch(endPause(id)),
  };
}
