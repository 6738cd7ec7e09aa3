/** Moves the agenda from one reading of the clock to the next. */
import { isMissWithin } from '../record/wakeEvent';
import { DAY, type Moment, SECOND } from '../time';
import { isAheadAgain, type MorningKey, type Obstacle, stillConfirmed } from '../waking/morning';
import { setBack } from '../waking/transitions';
import { type Agenda, revise, withEvidence } from './agenda';
import { closeEnded, switchOffIfRung } from './close';
import { morningsDue, morningsPassedOver, openIfWanted } from './open';

/** Undoes what lies ahead again if the clock has gone back. */
export function rewind(agenda: Agenda, now: number): Agenda {
  if (now > (agenda.evidence.until ?? now) - SECOND) return agenda;
  return {
    ...withEvidence(agenda, { until: now, edits: [] }),
    alarms: revise(agenda.alarms, (alarm) =>
      alarm.unansweredAt !== null && alarm.unansweredAt > now
        ? { ...alarm, enabled: true, unansweredAt: null }
        : alarm,
    ),
    waking: agenda.waking && setBack(agenda.waking, now),
    confirmed: stillConfirmed(agenda.confirmed, now),
  };
}

/** A miss recorded by a clock that was ahead is false once its time really passes. */
export function noteRelived(agenda: Agenda, now: number): Agenda {
  const { until, highest, relived } = agenda.evidence;
  if (until === null || until >= highest || now <= until) return agenda;
  return {
    ...withEvidence(agenda, { relived: { from: relived?.from ?? until, to: now } }),
    unfiled: agenda.unfiled.filter((event) => !isMissWithin(event, { from: until, to: now })),
  };
}

/** A flight west puts an alarm's time ahead again, but a one-time alarm rings once. */
function noteFlightWest(agenda: Agenda, zone: string): Agenda {
  if (!agenda.waking || zone === agenda.evidence.zone) return agenda;
  const aheadAgain = agenda.waking.mornings.filter((morning) => isAheadAgain(morning, zone));
  return switchOffIfRung(agenda, aheadAgain);
}

/**
 * Opens the mornings that have come due, each after closing what had ended by then. One due before
 * `horizon` is left to the journal, which names it if it rang, unless an obstacle kept it out of
 * the waking. An `unfinished` morning is known to ring later, so it has not ended.
 */
export function passTime(
  before: Agenda,
  moment: Moment,
  horizon: number,
  { obstacle = null, unfinished }: { obstacle?: Obstacle; unfinished?: MorningKey[] } = {},
): Agenda {
  const { zone } = moment;
  const agenda = noteFlightWest(before, zone);
  const { until, highest } = agenda.evidence;
  const from = until ?? moment.now;
  const to = Math.max(from, moment.now);
  const soonAfter = obstacle && agenda.waking ? Math.min(from + DAY, horizon, moment.now) : from;
  // A morning that a flight passes over comes due on landing, so it cannot join what was over by then.
  const isFlight = obstacle === 'clock' && zone !== (agenda.evidence.zone ?? zone);
  const dueAt = ({ firstRingAt }: MorningKey) => (isFlight ? moment.now : firstRingAt);
  return [
    ...(isFlight ? morningsPassedOver(agenda, moment) : []),
    ...morningsDue(agenda, from, { ...moment, now: soonAfter }),
    ...morningsDue(agenda, Math.max(from, horizon), moment),
  ].reduce(
    (current, name) => openIfWanted(closeEnded(current, dueAt(name), unfinished), name, obstacle),
    withEvidence(agenda, { until: to, zone, highest: Math.max(highest, to) }),
  );
}
