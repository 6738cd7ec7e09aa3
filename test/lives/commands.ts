/** What the user does on the app's screens. Each command goes to the model and to the app. */
import { DEFAULT_SETTINGS } from '@/domain/alarms/alarm';
import { selectIsLockedOut } from '@/store/selectors/profile';
import { selectPermission } from '@/store/selectors/rings';
import * as alarms from '@/store/thunks/alarms';
import { purchase } from '@/store/thunks/purchase';
import { rescheduleAll } from '@/store/thunks/reliability';
import { stopRinging } from '@/store/thunks/wakeUp';

import { dateOfDay, dayAt, timeAt } from '../support/calendar';
import type { TestPhone } from '../support/testPhone';
import { alarmNamed, exitHonestly, passCheck, startCheck } from '../support/user';
import { PLATFORM } from '../systems';
import type { Oracle } from './oracle';

/** No command is awaited, since one that meets a kill never ends. */
export function createCommands(phone: TestPhone, oracle: Oracle) {
  const { model } = oracle;
  const dispatch = (action) => void phone.store.dispatch(action);
  const alarmOf = (id: string) => model.state.alarms[id];
  const repeats = (id: string) => alarmOf(id)?.on && alarmOf(id).onceDay === null;

  function timeOfDay(time, { hour, minute }) {
    if (time === 'same') return { hour, minute };
    const minutes = 'at' in time ? time.at : timeAt(phone.moment) + time.in;
    return { hour: Math.floor(minutes / 60) % 24, minute: minutes % 60 };
  }

  /** The banner and the paywall say when a save is refused. */
  function saveIfAllowed(id: string, settings) {
    const isLocked = !alarmNamed(phone, id)?.enabled && selectIsLockedOut(phone.state);
    if (selectPermission(phone.state) === 'granted' && !isLocked) model.save(id, settings);
  }

  return {
    save({ id, time, inDays, settings: chosen }) {
      const old = alarmOf(id)?.settings ?? DEFAULT_SETTINGS;
      const pickedDay = inDays === null ? old.pickedDay : dayAt(phone.moment) + inDays;
      const settings = { ...old, label: id, ...chosen, ...timeOfDay(time, old), pickedDay };
      saveIfAllowed(id, settings);
      dispatch(
        alarms.saveAlarm(id, { ...settings, pickedDate: pickedDay ? dateOfDay(pickedDay) : null }),
      );
    },
    switch({ id }) {
      const alarm = alarmOf(id);
      if (!alarm) return;
      const { on } = alarm;
      if (on) model.switchOff(id);
      else saveIfAllowed(id, alarm.settings);
      dispatch(on ? alarms.switchOff(id) : alarms.switchOn(id));
    },
    delete({ id }) {
      if (!alarmOf(id)) return;
      model.switchOff(id);
      delete model.state.alarms[id];
      dispatch(alarms.deleteAlarm(id));
    },
    skip({ id }) {
      if (repeats(id)) model.pause(id);
      dispatch(alarms.skipNext(id));
    },
    pause({ id, days }) {
      const until = dayAt(phone.moment) + days;
      if (repeats(id)) model.pause(id, until);
      dispatch(alarms.pauseAlarm(id, dateOfDay(until)));
    },
    endPause({ id }) {
      if (alarmOf(id)) alarmOf(id).pause = null;
      dispatch(alarms.endPause(id));
    },
    stopInApp() {
      const ring = phone.system.sounding();
      const latest = model.state.waking?.open;
      // iOS sounds rings of the same instant together, and the app stops them as the last in order.
      if (ring && latest && PLATFORM === 'ios') model.answer('stop', latest);
      else if (ring) oracle.answered('stop', ring);
      else oracle.userPresent();
      dispatch(stopRinging());
    },
    startCheck() {
      model.startCheck();
      void startCheck(phone);
    },
    pass() {
      model.confirm('confirmed');
      void passCheck(phone);
    },
    honestExit() {
      model.confirm('honestExit');
      void exitHonestly(phone);
    },
    reschedule: () => dispatch(rescheduleAll()),
    unlock: () => dispatch(purchase()),
  };
}
