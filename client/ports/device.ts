import type { Preferences } from '@/domain/preferences';
import type { SoundName } from '@/domain/rings/ladder';
import type { Place } from '@/domain/sun/place';

export interface Clock {
  now(): number;
  /** The IANA id of the phone's zone at this moment. */
  zone(): string;
  /**
   * Calls back once, at `instant` or sooner, so the handler rereads the clock. Returns a cancel.
   */
  wakeAt(instant: number, handler: () => void): () => void;
  /** Resolves once input and drawing have had their turn. */
  whenIdle(): Promise<unknown>;
}

export interface Random {
  uuid(): string;
  /** From 0 up to, but not including, 1. */
  fraction(): number;
}

interface About {
  platform: 'ios' | 'android';
  systemVersion: string;
  appVersion: string;
  supportAddress: string;
  privacyUrl: string;
}

export interface Device {
  about(): About;
  preferences(): Preferences;
  /** The app came back to the foreground. */
  onResume(handler: () => void): () => void;
}

export interface LocationOnce {
  /** Asks the user nothing. `switchedOff` is the phone's own location setting. */
  access(): Promise<'allowed' | 'refused' | 'switchedOff'>;
  /** Shows the system's prompts if needed, and tells whether a reading is allowed. */
  requestPermission(): Promise<boolean>;
  /** One coarse reading. It may take any time; the caller stops waiting. */
  read(): Promise<Place>;
}

export interface Motion {
  isAvailable(): Promise<boolean>;
  /** Accelerometer samples in g, gravity included, timed by the sensor's own clock. */
  onSample(
    handler: (sample: { x: number; y: number; z: number; atMs: number }) => void,
  ): () => void;
}

/** Previews tones, one at a time. */
export interface TonePlayer {
  /** Resolves when the tone has ended or was stopped. Rejects if it cannot play, as in a call. */
  play(sound: SoundName): Promise<void>;
  stop(): void;
}

export interface Sharing {
  /** The form in which the share sheet takes an image. */
  imageAs: 'tmpfile' | 'data-uri';
  /** Opens the share sheet with one PNG. */
  shareImage(uri: string, title: string): Promise<void>;
  /** Opens the mail composer. False means that the phone has no mail account. */
  composeMail(mail: { to: string; subject: string; body: string }): Promise<boolean>;
}
