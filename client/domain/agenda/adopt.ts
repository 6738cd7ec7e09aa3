/**
 * Mornings that the clock alone cannot tell of. With the app closed the system follows travel and
 * clock changes, so it may have rung at an instant that is no occurrence in today's zone.
 */
import { type Alarm, ringsOn } from '../alarms/alarm';
import {
  currentMorningOf,
  isAmong,
  type Morning,
  openMorning,
  sameMorning,
} from '../waking/morning';
import type { JournalEntry, PendingRing } from '../rings/ring';
import { dateAt, HOUR, instantAt, MINUTE } from '../time';
import { type Agenda, findAlarm } from './agenda';

const MIN_OFFSET = -12 * HOUR;
const MAX_OFFSET = 14 * HOUR;

/** The date on which some zone's clock showed the alarm's time at this instant. */
function dateRungFor(alarm: Alarm, firstRingAt: number, zone: string): string | undefined {
  const midnight = firstRingAt - alarm.hour * HOUR - alarm.minute * MINUTE;
  const offsetOn = (date: string, from: string) =>
    instantAt(date, alarm.hour, alarm.minute, from) - firstRingAt;
  return [midnight + MAX_OFFSET, midnight + MAX_OFFSET - 24 * HOUR]
    .map((instant) => dateAt(instant, 'UTC'))
    .filter((date) => offsetOn(date, 'UTC') >= MIN_OFFSET && ringsOn(alarm, date))
    .sort((a, b) => Math.abs(offsetOn(a, zone)) - Math.abs(offsetOn(b, zone)))[0];
}

/** With no journal to replay, the rings that the system holds show where the morning stands. */
function withHeldTimes(morning: Morning, held: PendingRing[]): Morning {
  const own = held.filter((ring) => sameMorning(currentMorningOf(ring), morning));
  const rungs = morning.rungs.map((rung) => {
    const ring = own.find(({ kind }) => kind === rung.kind);
    return ring ? { ...rung, fireAt: ring.soundingSince ?? ring.fireAt } : rung;
  });
  return { ...morning, rungs };
}

/** The live mornings, with those added that only the journal or the held rings reveal. */
export function adoptMornings(agenda: Agenda, journal: JournalEntry[], held: PendingRing[]) {
  const { observedAt, seen } = agenda;
  const signOf = (ring: PendingRing) => ({ ...currentMorningOf(ring), systemId: ring.systemId });
  const heard = [...journal, ...held.filter((ring) => ring.soundingSince !== null).map(signOf)];
  const signs = [...heard, ...held.filter((ring) => ring.fireAt > seen.now).map(signOf)];
  // Any other ring is one that the app meant to cancel, and it opens no morning.
  const wasWanted = (systemId: string) =>
    observedAt === null || agenda.bookings.some((booking) => booking.systemId === systemId);

  let { mornings } = agenda;
  for (const sign of signs) {
    if (sign.firstRingAt > seen.now || isAmong(sign, [...mornings, ...agenda.confirmed])) continue;
    const alarm = findAlarm(agenda, sign.alarmId);
    if (!alarm?.enabled || !wasWanted(sign.systemId)) continue;
    const date = dateRungFor(alarm, sign.firstRingAt, seen.zone);
    if (!date) continue;

    // Across a small change of zone one morning shows at two instants. The one that rang is real.
    const doubles = mornings.filter((one) => one.alarmId === alarm.id && one.date === date);
    if (doubles.length > 0 && !isAmong(sign, heard)) continue;
    const isReal = (one: Morning) => !doubles.includes(one) || one.rang || isAmong(one, heard);

    const adopted = { ...openMorning(alarm, { date, firstRingAt: sign.firstRingAt }), rang: false };
    mornings = [
      // The phone was in another zone for a while, so its unanswered mornings prove nothing.
      ...mornings.filter(isReal).map((morning) => ({ ...morning, rang: morning.rang ?? false })),
      isAmong(sign, journal) ? adopted : withHeldTimes(adopted, held),
    ];
  }
  return mornings;
}
