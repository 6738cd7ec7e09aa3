/**
 * What the user does on the app's screens. Each command tells the oracle what the user saw happen.
 */
import { type AlarmSettings, DEFAULT_SETTINGS } from '@/domain/alarms/alarm';
import { selectAlarmList } from '@/store/selectors/alarms';
import { selectActiveCheck } from '@/store/selectors/waking';
import { selectIsLockedOut } from '@/store/selectors/profile';
import { selectPermission } from '@/store/selectors/rings';
import * as alarms from '@/store/thunks/alarms';
import { purchase } from '@/store/thunks/purchase';
import { rescheduleAll } from '@/store/thunks/reliability';
import { stopRinging } from '@/store/thunks/wakeUp';

import type { TestPhone } from '../support/testPhone';
import { exitHonestly, passCheck, startCheck } from '../support/user';
import type { Oracle } from './oracle';
import { dayOfDate, timeAt } from './oracle/calendar';
import type { AlarmTime } from './steps';

/** No command is awaited, since one that meets a kill never ends. */
export function createCommands(phone: TestPhone, oracle: Oracle) {
  const { wishes } = oracle;

  function timeOfDay(time: AlarmTime, { hour, minute }: AlarmSettings) {
    if (time === 'same') return { hour, minute };
    const minutes = 'at' in time ? time.at : timeAt(phone.moment) + time.in;
    return { hour: Math.floor(minutes / 60) % 24, minute: minutes % 60 };
  }

  function wishFor(id: string, settings: AlarmSettings) {
    if (selectPermission(phone.state) !== 'granted') return;
    if (!wishes.get(id)?.on && selectIsLockedOut(phone.state)) return;
    wishes.save(id, settings);
    oracle.edited(id);
  }

  function confirm(how: typeof passCheck) {
    if (!selectActiveCheck(phone.state)) return;
    oracle.confirmed();
    void how(phone);
  }

  return {
    save({ id, time, settings: chosen }) {
      const old = wishes.get(id)?.settings ?? DEFAULT_SETTINGS;
      const settings = { ...old, label: id, ...chosen, ...timeOfDay(time, old) };
      wishFor(id, settings);
      void phone.store.dispatch(alarms.saveAlarm(id, settings));
    },
    switch({ id }) {
      const wish = wishes.get(id);
      if (!wish) return;
      if (wish.on) {
        wishes.set(id, { ...wish, on: false, skipDay: null, spent: false });
        oracle.edited(id);
        oracle.confirmed(id);
      } else wishFor(id, wish.settings);
      void phone.store.dispatch(wish.on ? alarms.switchOff(id) : alarms.switchOn(id));
    },
    delete({ id }) {
      if (!wishes.get(id)) return;
      wishes.set(id, null);
      oracle.edited(id);
      oracle.confirmed(id);
      void phone.store.dispatch(alarms.deleteAlarm(id));
    },
    /** Skips the morning that the row shows, or undoes the skip that it shows. */
    skip({ id }) {
      const wish = wishes.get(id);
      if (!wish?.on || wish.onceDay) return;
      const row = selectAlarmList(phone.state).find(({ alarm }) => alarm.id === id)!;
      wishes.set(id, { ...wish, skipDay: row.skippedDate ? null : dayOfDate(row.next!.date) });
      oracle.edited(id);
      void phone.store.dispatch(row.skippedDate ? alarms.undoSkip(id) : alarms.skipNext(id));
    },
    stopInApp() {
      oracle.userCame();
      void phone.store.dispatch(stopRinging());
    },
    startCheck: () => void startCheck(phone),
    pass: () => confirm(passCheck),
    honestExit: () => confirm(exitHonestly),
    reschedule: () => void phone.store.dispatch(rescheduleAll()),
    unlock: () => void phone.store.dispatch(purchase()),
  };
}
