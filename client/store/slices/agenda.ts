import { createSlice, type Draft, original, type PayloadAction } from '@reduxjs/toolkit';

import {
  type Agenda,
  EMPTY_AGENDA,
  type Finding,
  withFinding,
  withNotices,
} from '@/domain/agenda/agenda';
import { confirmAwake } from '@/domain/agenda/close';
import {
  type AlarmDraft,
  deleteAlarm,
  pauseAlarm,
  restoreAlarm,
  saveAlarm,
  setPause,
  switchOff,
} from '@/domain/agenda/edits';
import { endWaking } from '@/domain/agenda/endWaking';
import { applySlice, type JournalSlice } from '@/domain/agenda/journal';
import { observe } from '@/domain/agenda/observe';
import type { Alarm, Pause } from '@/domain/alarms/alarm';
import type { Moment } from '@/domain/time';
import { checkEarly } from '@/domain/waking/transitions';

import { monthFiled, systemObserved, wakeConfirmed, wakingEnded } from '../actions';

interface OnAlarm {
  id: string;
  moment: Moment;
}

/** A reducer that applies a domain rule to the plain agenda. */
const rule =
  <P>(apply: (agenda: Agenda, payload: P) => Agenda) =>
  (state: Draft<Agenda>, { payload }: PayloadAction<P>) =>
    apply(original(state) ?? state, payload);

const slice = createSlice({
  name: 'agenda',
  initialState: EMPTY_AGENDA,
  reducers: {
    agendaLoaded: (_, { payload }: PayloadAction<{ agenda: Agenda; damaged: boolean }>) =>
      payload.damaged ? withNotices(payload.agenda, { orphans: null }) : payload.agenda,
    alarmSaved: rule<OnAlarm & AlarmDraft>((agenda, { moment, ...draft }) =>
      saveAlarm(agenda, draft, moment),
    ),
    alarmSwitchedOff: rule<OnAlarm>((agenda, { id, moment }) => switchOff(agenda, id, moment)),
    alarmDeleted: rule<OnAlarm>((agenda, { id, moment }) => deleteAlarm(agenda, id, moment)),
    alarmPaused: rule<OnAlarm & { until: string | null }>((agenda, { id, until, moment }) =>
      pauseAlarm(agenda, id, until, moment),
    ),
    pauseSet: rule<OnAlarm & { pause: Pause | null }>((agenda, { id, pause, moment }) =>
      setPause(agenda, id, pause, moment),
    ),
    alarmsRestored: rule<{ alarms: Alarm[]; moment: Moment }>((agenda, { alarms, moment }) =>
      alarms.reduce((current, alarm) => restoreAlarm(current, alarm, moment), agenda),
    ),
    checkTakenEarly: rule<Moment>((agenda, { now }) => ({
      ...agenda,
      waking: agenda.waking && checkEarly(agenda.waking, now),
    })),
    sliceApplied: rule<{ slice: JournalSlice; now: number }>((agenda, { slice, now }) =>
      applySlice(agenda, slice, now),
    ),
    relivedMissesRemoved({ evidence }, { payload: upTo }: PayloadAction<number>) {
      if (evidence.relived?.to === upTo) evidence.relived = null;
    },
    lostRingsCleared({ notices }) {
      notices.lostRings = null;
    },
    unconfirmedCleared({ notices }) {
      notices.unconfirmed = null;
    },
    damageFound: rule<Finding>((agenda, finding) => withFinding(agenda, 'damage', finding)),
    damageAccepted({ notices }) {
      // Orphaned rings have not been listed yet, and only this notice offers to cancel them.
      if (notices.orphans === null) return;
      notices.damage = null;
      notices.orphans = [];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(systemObserved, rule(observe))
      .addCase(wakingEnded, rule(endWaking))
      .addCase(
        wakeConfirmed,
        rule((agenda, { checkId, outcome, moment }) =>
          confirmAwake(agenda, checkId, outcome, moment),
        ),
      )
      .addCase(
        monthFiled,
        rule((agenda, payload) => {
          const filed = new Set(payload.filed);
          return { ...agenda, unfiled: agenda.unfiled.filter((event) => !filed.has(event)) };
        }),
      ),
});

export const agendaReducer = slice.reducer;
export const {
  agendaLoaded,
  alarmSaved,
  alarmSwitchedOff,
  alarmDeleted,
  alarmPaused,
  pauseSet,
  alarmsRestored,
  checkTakenEarly,
  sliceApplied,
  relivedMissesRemoved,
  lostRingsCleared,
  unconfirmedCleared,
  damageFound,
  damageAccepted,
} = slice.actions;
