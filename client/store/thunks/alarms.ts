import { findAlarm } from '@/domain/agenda/agenda';
import { type AlarmSettings, MAX_ALARMS } from '@/domain/alarms/alarm';
import { labelFits, tidyLabel } from '@/domain/alarms/label';

import { selectIsLockedOut } from '../selectors/profile';
import { selectAlarmsAmiss, selectPermission } from '../selectors/rings';
import { selectIsLoaded } from '../selectors/session';
import {
  alarmDeleted,
  alarmSaved,
  alarmSwitchedOff,
  nextSkipped,
  skipUndone,
} from '../slices/agenda';
import type { AsyncThunk } from '../state';
import { commit } from './commit';
import { syncClock } from './syncClock';

/**
 * After `notBooked` or `notStored` the alarm is kept and the next pass tries again. The rest refuse
 * it.
 */
export type SaveResult =
  'saved' | 'notBooked' | 'notStored' | 'noPermission' | 'lockedOut' | 'tooMany' | 'labelTooLong';

/** Creates or edits an alarm and switches it on. Saving under one id twice makes one alarm. */
export const saveAlarm =
  (id: string, settings: AlarmSettings): AsyncThunk<SaveResult> =>
  async (dispatch, getState) => {
    if (!selectIsLoaded(getState())) return 'notStored';
    const now = dispatch(syncClock());
    const state = getState();
    const old = findAlarm(state.agenda, id);
    if (selectPermission(state) !== 'granted') return 'noPermission';
    if (!old?.enabled && selectIsLockedOut(state)) return 'lockedOut';
    if (!old && state.agenda.alarms.length >= MAX_ALARMS) return 'tooMany';
    if (!labelFits(settings.label)) return 'labelTooLong';

    const tidy = { ...settings, label: tidyLabel(settings.label) };
    const failure = await dispatch(commit(alarmSaved({ ...now, id, settings: tidy })));
    if (getState().session.unsaved) return 'notStored';
    return failure && selectAlarmsAmiss(getState()).has(id) ? 'notBooked' : 'saved';
  };

export const switchOn =
  (id: string): AsyncThunk<SaveResult | null> =>
  async (dispatch, getState) => {
    const alarm = findAlarm(getState().agenda, id);
    return alarm && !alarm.enabled ? dispatch(saveAlarm(id, alarm)) : null;
  };

type AlarmEvent =
  typeof alarmSwitchedOff | typeof alarmDeleted | typeof nextSkipped | typeof skipUndone;

const command =
  (event: AlarmEvent) =>
  (id: string): AsyncThunk =>
  async (dispatch) => {
    await dispatch(commit(event({ ...dispatch(syncClock()), id })));
  };

export const switchOff = command(alarmSwitchedOff);
export const deleteAlarm = command(alarmDeleted);
export const skipNext = command(nextSkipped);
export const undoSkip = command(skipUndone);
