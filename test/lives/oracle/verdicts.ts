export const INVARIANTS = {
  booked: 'An alarm that is on has its next ring booked, or the list says that it has not',
  quiet: 'No ring sounds inside its snooze or check, or after its confirmation',
  backups: 'An unconfirmed morning gets all its backups, never weaker than the ring before',
  record: 'A morning has at most one event, and no stored event is lost',
  repeatable: 'Extra kills and repeated journal entries change neither rings nor events',
  harmless: 'No failed call costs a wanted ring, and a second pass writes nothing',
};

export type Invariant = keyof typeof INVARIANTS;

/** How often each claim was put to the test, and each exemption used, as "invariant: claim". */
export type Counts = Record<string, number>;

/**
 * Breaches are collected, since one thrown inside a call would pass for the phone's own failure.
 */
export function createVerdicts(counts: Counts) {
  const breaches: string[] = [];
  const count = (name: string) => void (counts[name] = (counts[name] ?? 0) + 1);
  return {
    claim(invariant: Invariant, claim: string, holds: boolean, about: unknown) {
      count(`${invariant}: ${claim}`);
      if (holds) return;
      breaches.push(`${INVARIANTS[invariant]}. Untrue: ${claim}. ${JSON.stringify(about)}`);
    },
    exempt: (invariant: Invariant, reason: string) => count(`${invariant}: (exempt) ${reason}`),
    throwFirstBreach() {
      if (breaches.length > 0) throw new Error(breaches[0]);
    },
  };
}

export type Verdicts = ReturnType<typeof createVerdicts>;
