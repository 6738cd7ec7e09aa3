import { clamp } from '../range';

export const SHAKES_NEEDED = 15;
export const SHAKE_THRESHOLD_G = 2.5;

const MIN_GAP_MS = 250;
/** Sensors report seconds, so a gap of exactly 250 ms can come out slightly short. */
const ROUNDING_MS = 0.001;

const REST_G = 1;
const FULL_METER_G = 3;
const METER_DECAY_MS = 300;

/** Above what walking with a phone in the hand reaches. */
const NEAR_MISS_G = 1.6;
const MISSES_FOR_HINT = 3;
const REST_MS = 2000;

/** Acceleration in g with gravity included, and the time on the sensor's own clock. */
export interface ShakeSample {
  x: number;
  y: number;
  z: number;
  atMs: number;
}

interface Reading {
  force: number;
  /** Never goes backwards. */
  elapsedMs: number;
  counted: boolean;
}

const levelAt = (force: number) => clamp((force - REST_G) / (FULL_METER_G - REST_G), 0, 1);

/** The meter's level at the threshold. */
export const METER_MARK = levelAt(SHAKE_THRESHOLD_G);

/** Processes samples in order. Returns null for an invalid sample. */
function createDetector(): (sample: ShakeSample) => Reading | null {
  let previousAtMs = Infinity;
  let elapsedMs = 0;
  let countedAt = -Infinity;
  let wasAbove = false;

  return ({ x, y, z, atMs }) => {
    const force = Math.hypot(x, y, z);
    if (!Number.isFinite(force) || !Number.isFinite(atMs)) return null;
    // A step back takes no time. Otherwise a restarted clock would stop the count for good.
    elapsedMs += Math.max(0, atMs - previousAtMs);
    previousAtMs = atMs;

    const above = force > SHAKE_THRESHOLD_G;
    const counted = above && !wasAbove && elapsedMs - countedAt >= MIN_GAP_MS - ROUNDING_MS;
    wasAbove = above;
    if (counted) countedAt = elapsedMs;
    return { force, elapsedMs, counted };
  };
}

/** Counts each rise above the threshold that comes at least 250 ms after the last one counted. */
export function createShakeCounter(): (sample: ShakeSample) => number {
  const detect = createDetector();
  let count = 0;
  return (sample) => {
    if (detect(sample)?.counted) count += 1;
    return count;
  };
}

export interface ShakeStrength {
  /** From 0 to 1. It jumps to each peak and sinks back. */
  level: number;
  /** The user is shaking, but not hard enough to be counted. */
  tooWeak: boolean;
}

export function createShakeMeter(): (sample: ShakeSample) => ShakeStrength {
  const detect = createDetector();
  let previous: Reading = { force: REST_G, elapsedMs: 0, counted: false };
  let level = 0;
  let misses = 0;
  let effortAt = -Infinity;

  const follow = ({ force, elapsedMs }: Reading) => {
    const decay = Math.exp((previous.elapsedMs - elapsedMs) / METER_DECAY_MS);
    level = Math.max(levelAt(force), level * decay);

    if (elapsedMs - effortAt > REST_MS) misses = 0;
    const peaked = previous.force >= NEAR_MISS_G && force <= previous.force;
    if (force > SHAKE_THRESHOLD_G) {
      misses = 0;
      effortAt = elapsedMs;
    } else if (peaked && elapsedMs - effortAt >= MIN_GAP_MS) {
      misses += 1;
      effortAt = elapsedMs;
    }
  };

  return (sample) => {
    const reading = detect(sample);
    if (reading) {
      follow(reading);
      previous = reading;
    }
    return { level, tooWeak: misses >= MISSES_FOR_HINT };
  };
}
