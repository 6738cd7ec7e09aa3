/** A morning's main ring and its backups. */
import {
  type AlarmSettings,
  INTENSITIES,
  type Intensity,
  TONE_NAMES,
  type ToneId,
} from '../alarms/alarm';
import { MINUTE } from '../time';
import { RING_KINDS, type RingKind } from './ring';

export type Sound = Pick<AlarmSettings, 'toneId' | 'intensity'>;

export interface LadderStep extends Sound {
  kind: RingKind;
  fireAt: number;
}

const [HARSH_TONE, HARSHEST_TONE] = [7, 8] as const;

/** The time between a ring and its backup: the window and a minute to spare. */
export const backupGap = (windowMin: number) => (windowMin + 1) * MINUTE;

/** One level up or, with no level left, a harsher tone. */
function stronger({ toneId, intensity }: Sound): Sound {
  const level = INTENSITIES[INTENSITIES.indexOf(intensity) + 1];
  if (level) return { toneId, intensity: level };
  return { toneId: toneId === HARSH_TONE ? HARSHEST_TONE : HARSH_TONE, intensity };
}

export const soundOf = ({ toneId, intensity }: Sound, kind: RingKind) =>
  RING_KINDS.slice(0, RING_KINDS.indexOf(kind)).reduce(stronger, { toneId, intensity });

export function ladder(
  settings: Sound & Pick<AlarmSettings, 'windowMin' | 'backupCount'>,
  firstRingAt: number,
): LadderStep[] {
  return RING_KINDS.slice(0, settings.backupCount + 1).map((kind, index) => ({
    kind,
    fireAt: firstRingAt + index * backupGap(settings.windowMin),
    ...soundOf(settings, kind),
  }));
}

export const soundName = (toneId: ToneId, intensity: Intensity) =>
  `${TONE_NAMES[toneId]}_${intensity}` as const;

export type SoundName = ReturnType<typeof soundName>;
