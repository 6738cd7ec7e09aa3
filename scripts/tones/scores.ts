/** What each tone plays. A stronger intensity keeps the tune and strikes more often. */
import type { Intensity, TONE_NAMES, ToneId } from '../../client/domain/alarms/alarm';
import {
  birdCalls,
  glassBell,
  harpString,
  marimbaBar,
  piezoBeep,
  sirenSweep,
  sonarPing,
  squareBuzz,
} from './instruments';
import type { Note, Sound } from './synth';

/** The notes of one voice in a loop of this length. */
type Part = (seconds: number) => Note[];

interface Score {
  seconds: number;
  /** RMS in dBFS. */
  loudness: Record<Intensity, number>;
  parts: Record<Intensity, Part[]>;
}

/** Sounds that die away need room for their attacks. Held ones can be packed tighter. */
const STRUCK = { soft: -20, normal: -15.5, strong: -11 };
const HELD = { soft: -18, normal: -12.5, strong: -7 };

const REST = '.';

/** Spreads a line of steps evenly over the loop. */
const melody =
  (instrument: (step: string) => Sound, line: string, gain = 1): Part =>
  (seconds) =>
    line.split(' ').flatMap((step, index, steps) => {
      const at = (index * seconds) / steps.length;
      return step === REST ? [] : [{ at, sound: instrument(step), gain }];
    });

const rhythm = (sound: Sound, beats: string, gain = 1): Part =>
  melody(() => sound, [...beats].join(' '), gain);

/** One bird repeating a call, a little louder each time. */
const song =
  (at: number, sound: Sound, count: number, gain = 1): Part =>
  () =>
    Array.from({ length: count }, (_, index) => ({
      at: at + index * sound.seconds * 1.45,
      sound,
      gain: gain * (0.7 + (0.3 * (index + 1)) / count),
    }));

const { rising, arching, warbling, chip, answering } = birdCalls;

export const SCORES: Record<(typeof TONE_NAMES)[ToneId], Score> = {
  glass: {
    seconds: 3.6,
    loudness: STRUCK,
    parts: {
      soft: [melody(glassBell, 'E6 G#6 B6 . F#6 . . .')],
      normal: [melody(glassBell, 'E6 G#6 B6 . C#7 B6 F#6 . G#6 E6 . .')],
      strong: [melody(glassBell, 'E6 G#6 B6 E7 C#7 B6 F#6 G#6 E6 G#6 B6 E7 F#7 C#7 B6 .')],
    },
  },
  marimba: {
    seconds: 3.2,
    loudness: STRUCK,
    parts: {
      soft: [melody(marimbaBar, 'E5 . G5 A5 . . G5 . C6 . G5 . . . . .')],
      normal: [melody(marimbaBar, 'E5 . G5 A5 . G5 C6 . D6 C6 . A5 G5 . D5 .')],
      strong: [
        melody(marimbaBar, 'E5 G5 A5 C6 A5 G5 C6 . D6 E6 D6 C6 A5 C6 D6 C6 A5 G5 A5 . G5 E5 G5 .'),
        melody(marimbaBar, 'C5 E5 G5 E5 F5 A5 D5 C5', 0.5),
      ],
    },
  },
  harp: {
    seconds: 3.6,
    loudness: STRUCK,
    parts: {
      soft: [melody(harpString, 'D5 F#5 A5 D6 E6 F#6 . . . A5 . . . . . . . .')],
      normal: [melody(harpString, 'D5 F#5 A5 D6 E6 F#6 . . . B4 D5 G5 B5 D6 G6 . . .')],
      strong: [
        melody(
          harpString,
          'D5 F#5 A5 D6 E6 F#6 A6 F#6 E6 D6 A5 F#5 B4 D5 G5 B5 D6 G6 B6 G6 E6 D6 B5 .',
        ),
      ],
    },
  },
  birds: {
    seconds: 3.6,
    loudness: STRUCK,
    parts: {
      soft: [song(0, rising, 2), song(0.6, warbling, 1, 0.8), song(1.9, arching, 3, 0.7)],
      normal: [
        song(0, rising, 2),
        song(0.55, warbling, 1, 0.8),
        song(1.2, chip, 6, 0.8),
        song(1.95, arching, 3),
        song(2.7, answering, 2, 0.6),
      ],
      strong: [
        song(0, rising, 3),
        song(0.72, warbling, 1),
        song(1.12, chip, 8),
        song(1.8, arching, 4),
        song(2.5, answering, 1),
        song(2.8, chip, 9),
      ],
    },
  },
  sonar: {
    seconds: 3,
    loudness: STRUCK,
    parts: {
      soft: [rhythm(sonarPing, 'xx'), rhythm(sonarPing, '.x..x.', 0.15)],
      normal: [rhythm(sonarPing, 'xxxx'), rhythm(sonarPing, '.x'.repeat(4), 0.2)],
      strong: [rhythm(sonarPing, 'xxx.'.repeat(4))],
    },
  },
  beeper: {
    seconds: 2.4,
    loudness: HELD,
    parts: {
      soft: [rhythm(piezoBeep(0.09), 'xx.....'.repeat(2))],
      normal: [rhythm(piezoBeep(0.085), 'xxxx....'.repeat(2))],
      strong: [rhythm(piezoBeep(0.092), 'xxxxxxxxx.'.repeat(2))],
    },
  },
  square: {
    seconds: 3,
    loudness: HELD,
    parts: {
      soft: [rhythm(squareBuzz(0.4), 'xxx.')],
      normal: [rhythm(squareBuzz(0.27), 'xxx.xxx.')],
      strong: [rhythm(squareBuzz(0.19), 'x'.repeat(12))],
    },
  },
  siren: {
    seconds: 2.4,
    loudness: HELD,
    parts: {
      soft: [rhythm(sirenSweep(0.85, 1200), 'xx')],
      normal: [rhythm(sirenSweep(0.5, 1450), 'xxxx')],
      strong: [rhythm(sirenSweep(0.22, 1700), 'x'.repeat(10))],
    },
  },
};
