export const CLAIMS = {
  rings: 'Exactly the rings that the rules give are heard, each at its time and level',
  check: 'The check that is open, its deadline and its method are those that the rules give',
  record: 'Each morning that rang has the event that the rules give, and no other has one',
  kept: 'No event is lost or changed',
  blame: 'A missed morning rang',
  list: 'The list shows each alarm as it was left, with its next ring',
  owned: 'The list calls no ring booked that the system does not hold',
  dropped: 'Dropped rings are reported',
  harmless: 'No kill or failed call leaves a repeating alarm without a ring',
  settled: 'A second pass writes nothing',
};

/** What can explain a difference. Each is a fault that the life injected, or a limit of iOS. */
export const EXCUSES = {
  cutShort: 'a kill, a failed call or a stall had cut a pass short',
  dropped: 'the system had dropped rings',
  late: 'the system was ringing late',
  setBack: 'the clock was set back into a waking, where the rules only say to ring',
  iosPermission: 'iOS had its permission off',
  iosUnseenJump: 'iOS ran none of our code when the clock or the zone changed',
  iosStandIns: 'iOS had run none of our code for four weeks',
  iosPauseAbroad: 'iOS needs stand-ins in both zones after a pause',
  iosSounding: 'iOS cannot change a sounding alarm without ending its sound',
  iosUndatedRing: 'iOS does not tell the day of a ring that sounds through a change of clock',
  iosRestart: 'iOS does not tell what rang before a restart',
};

/** How often each claim was judged, and each excuse was needed. */
export type Counts = Record<string, number>;

/** Breaches are collected, since one thrown inside a call would pass for the phone's own failure. */
export function createVerdicts(counts: Counts) {
  const breaches: string[] = [];
  const count = (name: string) => void (counts[name] = (counts[name] ?? 0) + 1);
  return {
    count,
    /** Tells whether it holds. */
    claim(
      name: keyof typeof CLAIMS,
      holds: boolean,
      about: unknown,
      excuse?: keyof typeof EXCUSES,
    ) {
      count(`judged: ${name}`);
      if (!holds && excuse) count(`excused: ${name}, as ${EXCUSES[excuse]}`);
      else if (!holds) breaches.push(`Untrue: ${CLAIMS[name]}. ${JSON.stringify(about, readable)}`);
      return holds;
    },
    throwFirstBreach() {
      if (breaches.length > 0) throw new Error(breaches[0]);
    },
  };
}

const readable = (_, value) =>
  value > 1e12 && value < 1e13 ? new Date(+value).toISOString() : value;

export type Verdicts = ReturnType<typeof createVerdicts>;
