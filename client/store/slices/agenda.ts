import { createSlice, type Draft, original, type PayloadAction } from '@reduxjs/toolkit';

import { advance } from '@/domain/agenda/advance';
import { addFinding, type Agenda, EMPTY_AGENDA, revise } from '@/domain/agenda/agenda';
import type { Booking } from '@/domain/agenda/bookings';
import { confirmAwake } from '@/domain/agenda/close';
import { deleteAlarm, saveAlarm, skipNext, switchOff, undoSkip } from '@/domain/agenda/edits';
import { observe } from '@/domain/agenda/observe';
import type { AlarmSettings } from '@/domain/alarms/alarm';
import { checkEarly, type MorningKey, sameMorning } from '@/domain/waking/morning';

import { clockRead, monthFiled, type Stamp, systemObserved, wakeConfirmed } from '../actions';

type OnAlarm = Stamp & { id: string };

/** Applies a rule after opening the mornings due by then, so that no change rewrites the past. */
const timed =
  <P extends Stamp>(rule: (agenda: Agenda, payload: P) => Agenda) =>
  (state: Draft<Agenda>, { payload }: PayloadAction<P>) =>
    rule(advance(original(state) ?? state, payload.moment), payload);

const slice = createSlice({
  name: 'agenda',
  initialState: EMPTY_AGENDA,
  reducers: {
    agendaLoaded: (_, { payload }: PayloadAction<{ agenda: Agenda; damaged: boolean }>) =>
      // What damage took is recovered, as far as it can be, from the rings that the system holds.
      payload.damaged ? { ...payload.agenda, observedAt: null, orphans: null } : payload.agenda,
    alarmSaved: timed<OnAlarm & { settings: AlarmSettings }>((agenda, { id, settings }) =>
      saveAlarm(agenda, id, settings),
    ),
    alarmSwitchedOff: timed<OnAlarm>((agenda, { id, location }) => switchOff(agenda, id, location)),
    alarmDeleted: timed<OnAlarm>((agenda, { id, location }) => deleteAlarm(agenda, id, location)),
    nextSkipped: timed<OnAlarm>((agenda, { id }) => skipNext(agenda, id)),
    skipUndone: timed<OnAlarm>((agenda, { id }) => undoSkip(agenda, id)),
    checkTakenEarly: timed<Stamp & { key: MorningKey }>((agenda, { key, moment }) => ({
      ...agenda,
      mornings: revise(agenda.mornings, (morning) =>
        sameMorning(morning, key) ? checkEarly(morning, moment.now) : morning,
      ),
    })),
    bookingsNoted(state, { payload }: PayloadAction<Booking[]>) {
      state.bookings = payload;
    },
    lostRingsCleared(state) {
      state.lostRings = null;
    },
    damageFound(state, { payload }: PayloadAction<{ count: number; at: number }>) {
      state.damage = addFinding(state.damage, payload.count, payload.at);
    },
    damageAccepted(state) {
      // Rings that the user has not been told of yet need the notice, which alone can cancel them.
      if (state.orphans === null) return;
      state.damage = null;
      state.orphans = [];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(
        clockRead,
        timed((agenda) => agenda),
      )
      .addCase(
        systemObserved,
        timed((agenda, payload) => observe(agenda, payload, payload.location)),
      )
      .addCase(
        wakeConfirmed,
        timed((agenda, { checkId, outcome, location }) =>
          confirmAwake(agenda, checkId, outcome, location),
        ),
      )
      .addCase(monthFiled, (state, { payload: { filed, withdrawnIds } }) => {
        state.unfiled = (original(state) ?? state).unfiled.filter((one) => !filed.includes(one));
        state.rewind?.withdrawnIds.push(...withdrawnIds);
      }),
});

export const agendaReducer = slice.reducer;
export const {
  agendaLoaded,
  alarmSaved,
  alarmSwitchedOff,
  alarmDeleted,
  nextSkipped,
  skipUndone,
  checkTakenEarly,
  bookingsNoted,
  lostRingsCleared,
  damageFound,
  damageAccepted,
} = slice.actions;
