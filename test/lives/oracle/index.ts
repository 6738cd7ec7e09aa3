/**
 * Follows a life from outside and sets it against the model. It knows what the user did, what was
 * heard and what lies in storage. Of the app it reads only what the screens show, and only to judge it.
 *
 * A fault raises a doubt, which lasts until the app has finished a pass outside a waking. A difference
 * under a doubt is counted as excused, and the model is then of no use until that pass.
 */
import { DAY, HOUR } from '@/domain/time';
import { selectAlarmList } from '@/store/selectors/alarms';
import { selectOpenCheck } from '@/store/selectors/waking';

import type { TestPhone } from '../../support/testPhone';
import { PLATFORM } from '../../systems';
import { runningPause } from './alarms';
import { createModel } from './model';
import { createRecord } from './record';
import type { Verdicts } from './verdicts';

const IS_IOS = PLATFORM === 'ios';

const describe = ({ label, kind, intensity, offersSnooze, fireAt }) =>
  [label, kind, intensity, offersSnooze, fireAt].join();

export function createOracle(phone: TestPhone, verdicts: Verdicts) {
  const { moment, system } = phone;
  const { claim, count } = verdicts;
  /** A ring that a kill or a power cut has interrupted, and that may be about to come back. */
  let interrupted = null;
  const model = createModel(moment, () => system.sounding() ?? interrupted);
  /** After a jump, iOS may yet sound a ring that was passed over. */
  let jumpedTo = 0;
  const mayWait = () => IS_IOS && moment.now < jumpedTo + HOUR / 4;
  const record = createRecord(phone, verdicts, mayWait);

  const doubts = new Set<string>();
  let isOnTrack = true;
  /** Rings that the model has given and that have not been heard yet, and the other way round. */
  let [awaited, unexplained] = [[], []];
  let lastRan = moment.now;
  let offSince = null;
  const jumpedFrom = [];
  let zoneChangedInRing = false;
  let owesDropNotice = false;
  system.onRang((ring) => unexplained.push(ring));

  function judge(name, holds: boolean, about: unknown) {
    if (isOnTrack) isOnTrack = claim(name, holds, { now: moment.now, about }, [...doubts].at(-1));
  }

  function expectRings(rings) {
    for (const { kind } of rings)
      if (kind === 'main') count(isOnTrack ? 'main rings followed' : 'main rings not followed');
    awaited.push(...rings);
  }

  const isPausedAbroad = () =>
    Object.values(model.state.alarms).some(({ pause }) => pause && pause.zone !== moment.zone);

  function judgeRings() {
    if (IS_IOS && moment.now > lastRan + 27 * DAY) doubts.add('iosStandIns');
    if (IS_IOS && isPausedAbroad()) doubts.add('iosPauseAbroad');
    if (zoneChangedInRing && !phone.isOpen) doubts.add('iosSounding');
    zoneChangedInRing &&= system.sounding() !== null;
    if (offSince === null) expectRings(model.passTime(moment.now));
    unexplained = unexplained.filter((ring) => {
      if (ring.fireAt > moment.now) return true;
      const index = awaited.findIndex((one) => describe(one) === describe(ring));
      judge('rings', index >= 0, { heard: ring, awaited });
      if (index >= 0) awaited.splice(index, 1);
      return false;
    });
    const overdue = awaited.filter(
      ({ fireAt }) => fireAt + (system.state.lateMs ?? 0) <= moment.now,
    );
    if (overdue.length > 0) judge('rings', false, { notHeard: overdue });
    awaited = awaited.filter((ring) => !overdue.includes(ring));
  }

  function judgeScreens() {
    const [shown, open] = [selectOpenCheck(phone.state), model.openCheck()];
    const isRight =
      shown?.deadline === open?.deadline && (!open || model.methods().includes(shown.method));
    judge('check', isRight, { shown, open });

    const rows = selectAlarmList(phone.state).map(({ alarm, next }) => [
      alarm.id,
      alarm.enabled,
      next?.firstRingAt,
    ]);
    const wanted = Object.values(model.state.alarms).map(({ id, on }) => [
      id,
      on,
      model.nextMorning(id)?.first,
    ]);
    judge('list', `${rows.sort()}` === `${wanted.sort()}`, { rows, wanted });
  }

  /** Nothing is under way, so the model can start again from the alarms alone. */
  function findTrack() {
    for (const { id, enabled, onceDate, unansweredAt, pause } of phone.state.agenda.alarms) {
      const alarm = model.state.alarms[id];
      // A pause that was over before a flight or a change of clock has ended only if a pass ran then.
      if (!pause && jumpedFrom.some((then) => !runningPause(alarm, then))) alarm.pause = null;
      if (onceDate)
        Object.assign(alarm, { on: enabled, onceDay: Date.parse(onceDate) / DAY, unansweredAt });
    }
    model.state.confirmed = phone.state.agenda.confirmed.map(({ alarmId, firstRingAt, date }) => ({
      id: alarmId,
      first: firstRingAt,
      day: Date.parse(date) / DAY,
    }));
    model.state.waking = null;
    model.tidy();
    isOnTrack = true;
  }

  return {
    model,
    judgeRings,
    doubt: (excuse: string) => void doubts.add(excuse),

    /** The app is open and has finished a pass with no failure. */
    judgeApp() {
      lastRan = moment.now;
      model.tidy();
      judgeScreens();
      const excuse = [...doubts].at(-1);
      const events = model.state.events.splice(0);
      isOnTrack = record.judge(isOnTrack ? events : null, excuse, IS_IOS ? excuse : undefined);
      if (owesDropNotice) claim('dropped', phone.state.agenda.notices.lostRings !== null, moment);
      owesDropNotice = false;

      const isFaulty = system.state.lateMs || (IS_IOS && system.state.permission !== 'granted');
      const isRinging = system.sounding() || unexplained.length > 0;
      if (phone.state.agenda.waking || isRinging || isFaulty) return;
      if (!isOnTrack || (doubts.size > 0 && !model.state.waking)) findTrack();
      if (!model.state.waking) doubts.clear();
    },

    answered(action: string, { label, fireAt }) {
      lastRan = moment.now;
      const ring = model.soundedAs({ label, fireAt });
      record.noteActivity({ label });
      if (ring) model.answer(action, ring);
      else judge('rings', false, { answered: { label, fireAt } });
    },

    /** The user is in the app. A ring that has fallen silent with no answer counts as stopped now. */
    userPresent() {
      const open = model.state.waking?.open;
      if (open && !system.sounding()) model.answer('stop', open);
    },

    dropped(wereWeekly: boolean) {
      doubts.add('dropped');
      owesDropNotice ||= wereWeekly;
    },

    edited: () => void (IS_IOS && system.sounding() && doubts.add('iosSounding')),

    interrupted: (ring) => void (interrupted = ring),

    poweredOff: () => void (offSince = moment.now),

    poweredOn() {
      offSince = null;
      // Android sounds what came due in the last quarter of an hour, and books everything again.
      expectRings(model.passTime(moment.now, moment.now - (IS_IOS ? 0 : HOUR / 4)));
      if (IS_IOS) doubts.add('iosRestart');
      else owesDropNotice = false;
    },

    permissionOff() {
      if (!IS_IOS) return;
      doubts.add('iosPermission');
      owesDropNotice = false;
    },

    /** Called once the phone's clock or zone has changed. */
    jumped(before) {
      const { now } = moment;
      jumpedFrom.push(before);
      jumpedTo = now;
      zoneChangedInRing ||= IS_IOS && before.zone !== moment.zone && system.sounding() !== null;
      if (IS_IOS && !phone.isOpen) doubts.add('iosUnseenJump');
      if (IS_IOS && system.sounding() && now - before.now >= DAY) doubts.add('iosUndatedRing');
      if (before.zone !== moment.zone) model.travelled(before.zone);
      // On Android a ring that the clock has only just passed still sounds.
      if (now > before.now) expectRings(model.passTime(now, now - (IS_IOS ? 0 : 60_000)));
      if (now >= before.now) return;

      const wasLive = model.state.waking !== null;
      awaited = awaited.filter(({ fireAt }) => fireAt <= now);
      model.setBack(now);
      record.setBack(now);
      const { alarms, sounded } = model.state;
      const landsInMorning =
        Object.keys(alarms).some((id) => model.nextMorning(id, now - HOUR)?.first <= now) ||
        sounded.some(({ morning, at }) => morning.first <= now && now < at);
      const unjudged = model.state.events.some(({ closedAt }) => closedAt > now);
      if (wasLive || landsInMorning || unjudged) doubts.add('setBack');
    },
  };
}

export type Oracle = ReturnType<typeof createOracle>;
