/** Moves the agenda to a new reading of the clock. */
import { type Alarm, nextOccurrence } from '../alarms/alarm';
import { isAmong, type Morning, morningId, openMorning, setBack } from '../waking/morning';
import { DAY, HOUR, type Moment } from '../time';
import { type Agenda, revise } from './agenda';

/** Bounds the work after a clock that jumped decades ahead. Older mornings stay blank. */
const LOOK_BACK = 366 * DAY;

/** A clock set back further than this before a confirmed ring was wrong, so that morning rings. */
const SAME_MORNING = 3 * HOUR;

function rewind(agenda: Agenda, now: number): Agenda {
  return {
    ...agenda,
    alarms: revise(agenda.alarms, (alarm) =>
      alarm.lapsedAt !== null && alarm.lapsedAt > now
        ? { ...alarm, enabled: true, lapsedAt: null }
        : alarm,
    ),
    mornings: agenda.mornings
      .filter((morning) => morning.firstRingAt <= now)
      .map((morning) => setBack(morning, now)),
    confirmed: agenda.confirmed.filter(({ firstRingAt }) => firstRingAt <= now + SAME_MORNING),
    observedAt: null,
    rewind: {
      from: Math.max(agenda.seen.now, agenda.rewind?.from ?? 0),
      withdrawnIds: agenda.rewind?.withdrawnIds ?? [],
    },
  };
}

function morningsBetween(alarm: Alarm, after: number, { now, zone }: Moment): Morning[] {
  const mornings = [];
  let next = nextOccurrence(alarm, { now: after, zone });
  while (next && next.firstRingAt <= now) {
    mornings.push(openMorning(alarm, next));
    next = nextOccurrence(alarm, { now: next.firstRingAt, zone });
  }
  return mornings;
}

/** Opens every morning that has come due. Closing one needs the system's word; see `observe`. */
export function advance(previous: Agenda, { now, zone }: Moment): Agenda {
  const { seen } = previous;
  if (now === seen.now && zone === seen.zone) return previous;

  const agenda = now < seen.now ? rewind(previous, now) : previous;
  const travelled = zone !== seen.zone;
  // A clock that comes back from the past runs over mornings that already had their outcome.
  const relived = agenda.rewind && now >= agenda.rewind.from ? agenda.rewind : null;
  const isBlameless = (morning: Morning) =>
    travelled ||
    (relived !== null &&
      morning.firstRingAt <= relived.from &&
      !relived.withdrawnIds.includes(morningId(morning)));

  const after = seen.now === 0 ? now : Math.max(seen.now, now - LOOK_BACK);
  const known = [...agenda.mornings, ...agenda.confirmed];
  const opened = agenda.alarms
    .flatMap((alarm) => morningsBetween(alarm, after, { now, zone }))
    .filter((morning) => !isAmong(morning, known))
    .map((morning) => (isBlameless(morning) ? { ...morning, rang: false } : morning));

  return {
    ...agenda,
    mornings: opened.length > 0 ? [...agenda.mornings, ...opened] : agenda.mornings,
    seen: { now, zone },
    observedAt: travelled ? null : agenda.observedAt,
    rewind: relived ? null : agenda.rewind,
  };
}
