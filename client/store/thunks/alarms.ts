import type { UnknownAction } from '@reduxjs/toolkit';

import { findAlarm } from '@/domain/agenda/agenda';
import type { AlarmDraft } from '@/domain/agenda/edits';
import { type Alarm, type AlarmSettings, MAX_ALARMS, type Pause } from '@/domain/alarms/alarm';
import { lastPickableDate } from '@/domain/alarms/arm';
import { labelFits, tidyLabel } from '@/domain/alarms/label';
import { choicesOf } from '@/domain/alarms/lastChoices';
import type { Moment } from '@/domain/time';

import { selectIsLockedOut } from '../selectors/profile';
import { selectAlarmsWithWrongRings, selectPermission } from '../selectors/rings';
import { selectIsLoaded } from '../selectors/session';
import {
  alarmDeleted,
  alarmPaused,
  alarmSaved,
  alarmsRestored,
  alarmSwitchedOff,
  pauseSet,
} from '../slices/agenda';
import { choicesSaved } from '../slices/profile';
import type { AsyncThunk } from '../state';
import { commit } from './commit';
import { syncClock } from './syncClock';

/**
 * After `notBooked`, `notCancelled` or `notStored` the alarm is kept and the next pass tries again.
 * The rest refuse it.
 */
export type SaveResult =
  | 'saved'
  | 'notBooked'
  | 'notCancelled'
  | 'notStored'
  | 'noPermission'
  | 'lockedOut'
  | 'tooMany'
  | 'labelTooLong'
  | 'dateTooFar';

/** Creates or edits an alarm and switches it on. Saving under one id twice makes one alarm. */
export const saveAlarm =
  (id: string, settings: AlarmSettings, pause?: Pause | null): AsyncThunk<SaveResult> =>
  async (dispatch, getState) => {
    if (!selectIsLoaded(getState())) return 'notStored';
    const moment = dispatch(syncClock());
    const state = getState();
    const old = findAlarm(state.agenda, id);
    if (selectPermission(state) !== 'granted') return 'noPermission';
    if (!old?.enabled && selectIsLockedOut(state)) return 'lockedOut';
    if (!old && state.agenda.alarms.length >= MAX_ALARMS) return 'tooMany';
    if (!labelFits(settings.label)) return 'labelTooLong';
    if ((settings.pickedDate ?? '') > lastPickableDate(moment)) return 'dateTooFar';

    const tidy = { ...settings, label: tidyLabel(settings.label) };
    const failure = await dispatch(commit(alarmSaved({ id, settings: tidy, pause, moment })));
    if (getState().session.unsaved) return 'notStored';
    if (!failure || !selectAlarmsWithWrongRings(getState()).has(id)) return 'saved';
    return failure === 'cancel' ? 'notCancelled' : 'notBooked';
  };

/** The editor's Save, which also leaves its choices for the next new alarm. */
export const saveDraft =
  ({ id, settings, pause }: AlarmDraft): AsyncThunk<SaveResult> =>
  (dispatch, getState) => {
    const before = findAlarm(getState().agenda, id);
    const result = dispatch(saveAlarm(id, settings, pause));
    if (findAlarm(getState().agenda, id) !== before) dispatch(choicesSaved(choicesOf(settings)));
    return result;
  };

export const switchOn =
  (id: string): AsyncThunk<SaveResult | null> =>
  async (dispatch, getState) => {
    const alarm = findAlarm(getState().agenda, id);
    return alarm && !alarm.enabled ? dispatch(saveAlarm(id, alarm)) : null;
  };

const command =
  (eventAt: (moment: Moment) => UnknownAction): AsyncThunk =>
  async (dispatch) => {
    await dispatch(commit(eventAt(dispatch(syncClock()))));
  };

export const switchOff = (id: string) => command((moment) => alarmSwitchedOff({ id, moment }));
export const deleteAlarm = (id: string) => command((moment) => alarmDeleted({ id, moment }));

export const setPause = (id: string, pause: Pause | null) =>
  command((moment) => pauseSet({ id, pause, moment }));

export const endPause = (id: string) => setPause(id, null);

/** `until` is the first date on which the alarm may ring again. */
export const pauseAlarm = (id: string, until: string) =>
  command((moment) => alarmPaused({ id, until, moment }));

export const skipNext = (id: string) =>
  command((moment) => alarmPaused({ id, until: null, moment }));

/** Puts alarms back as they were. An undo is not locked after the trial. */
export const restoreAlarms = (alarms: Alarm[]) =>
  command((moment) => alarmsRestored({ alarms, moment }));
