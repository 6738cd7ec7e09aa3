/** Brings the agenda in line with what the phone reports. */
import { awaitedFiring } from '../rings/difference';
import { type Firing, type JournalEntry, type PendingRing, RING_DURATION } from '../rings/ring';
import type { Moment } from '../time';
import { isAmong, mayHaveSounded, sameMorning } from '../waking/morning';
import { stop } from '../waking/transitions';
import { expectsRing, latestRing, unansweredRing } from '../waking/waking';
import { type Agenda, findAlarm, revise, withEvidence, withNotices } from './agenda';
import { closeEnded, retireAlarms } from './close';
import { applyEntries, horizonAt } from './journal';
import { hasMorningOn, openIfWanted } from './open';
import { noteRelived, passTime, rewind } from './passTime';

export interface Observation {
  moment: Moment;
  /** The part of the journal that has not been applied yet. */
  entries: JournalEntry[];
  rings: PendingRing[];
  sounding: Firing[];
  /** What sounded at the app's previous look. */
  wasSounding: Firing[];
  /** The user has just come to the app. */
  userArrived: boolean;
}

/**
 * A morning whose first ring a change of zone passed over, or whose record was damaged, shows only
 * in its rings. Until one is answered, the phone's times for them stand.
 */
function followRings(before: Agenda, rings: PendingRing[], now: number): Agenda {
  const begun = rings.flatMap(({ next }) => (next && next.firstRingAt <= now ? next : []));
  const agenda = begun
    .filter((name) => !hasMorningOn(before, name, now))
    .reduce((current, name) => openIfWanted(current, name), before);
  const { waking } = agenda;
  if (!waking || waking.answeredAt !== null) return agenda;

  const mornings = revise(waking.mornings, (morning) => {
    const steps = revise(morning.steps, (step) => {
      const own = begun.find((one) => one.kind === step.kind && sameMorning(one, morning));
      const isElsewhere = own && own.fireAt !== step.fireAt && !mayHaveSounded(step);
      return isElsewhere ? { ...step, fireAt: own.fireAt } : step;
    });
    return steps === morning.steps ? morning : { ...morning, steps };
  });
  return mornings === waking.mornings ? agenda : { ...agenda, waking: { ...waking, mornings } };
}

/** A ring that came late can begin after an answer that was given after its time. */
function noteSounding(agenda: Agenda, sounding: Firing[]): Agenda {
  const { waking } = agenda;
  const late = sounding.find(
    (firing) => waking && expectsRing(waking, firing) && firing.fireAt <= (waking.answeredAt ?? 0),
  );
  return waking && late
    ? { ...agenda, waking: { ...waking, answeredAt: late.fireAt - 1 } }
    : agenda;
}

/** The waking's rings that are due and that the system has yet to sound. */
const lateFirings = ({ waking }: Agenda, rings: PendingRing[]) =>
  rings
    .flatMap((ring) => awaitedFiring(ring, waking) ?? [])
    .filter(({ fireAt }) => waking && fireAt > (latestRing(waking)?.step.fireAt ?? 0));

/** The phone can hold a ring that the waking does not know of, if storing the waking failed. */
const comingFirings = (rings: PendingRing[], now: number) =>
  rings.flatMap(({ next }) => (next && next.fireAt > now ? next : []));

/** A ring that is silent when the user arrives, or that was cut short, was stopped unreported. */
function inferStop(agenda: Agenda, observation: Observation): Agenda {
  const { moment, sounding, wasSounding, userArrived } = observation;
  const { waking } = agenda;
  const latest = waking && unansweredRing(waking);
  if (!latest || sounding.some((one) => isAmong(one, waking.mornings))) return agenda;
  const wasCutShort = wasSounding.some(
    ({ fireAt }) => fireAt === latest.step.fireAt && moment.now < fireAt + RING_DURATION,
  );
  return userArrived || wasCutShort
    ? { ...agenda, waking: stop(waking, latest, moment.now) }
    : agenda;
}

function findOrphans(agenda: Agenda, rings: PendingRing[]): Agenda {
  if (agenda.notices.orphans) return agenda;
  const ids = new Set(rings.flatMap(({ kind, alarmId }) => (kind === 'test' ? [] : alarmId)));
  return withNotices(agenda, { orphans: [...ids].filter((id) => !findAlarm(agenda, id)) });
}

export function observe(before: Agenda, observation: Observation): Agenda {
  const { moment, entries, rings, sounding } = observation;
  const { now } = moment;
  let agenda = applyEntries(before, entries, now);
  agenda = passTime(noteRelived(rewind(agenda, now), now), moment, horizonAt(now));
  const unfinished = [...sounding, ...lateFirings(agenda, rings), ...comingFirings(rings, now)];
  agenda = followRings(closeEnded(noteSounding(agenda, sounding), now, unfinished), rings, now);
  agenda = findOrphans(retireAlarms(inferStop(agenda, observation), moment), rings);
  return withEvidence(agenda, { edits: [] });
}
