import type { soundName } from '@/domain/rings/ladder';

/** The bundler needs each path written out. */
export const TONE_FILES: Record<ReturnType<typeof soundName>, number> = {
  glass_soft: require('../../assets/tones/glass_soft.wav'),
  glass_normal: require('../../assets/tones/glass_normal.wav'),
  glass_strong: require('../../assets/tones/glass_strong.wav'),
  marimba_soft: require('../../assets/tones/marimba_soft.wav'),
  marimba_normal: require('../../assets/tones/marimba_normal.wav'),
  marimba_strong: require('../../assets/tones/marimba_strong.wav'),
  harp_soft: require('../../assets/tones/harp_soft.wav'),
  harp_normal: require('../../assets/tones/harp_normal.wav'),
  harp_strong: require('../../assets/tones/harp_strong.wav'),
  birds_soft: require('../../assets/tones/birds_soft.wav'),
  birds_normal: require('../../assets/tones/birds_normal.wav'),
  birds_strong: require('../../assets/tones/birds_strong.wav'),
  sonar_soft: require('../../assets/tones/sonar_soft.wav'),
  sonar_normal: require('../../assets/tones/sonar_normal.wav'),
  sonar_strong: require('../../assets/tones/sonar_strong.wav'),
  beeper_soft: require('../../assets/tones/beeper_soft.wav'),
  beeper_normal: require('../../assets/tones/beeper_normal.wav'),
  beeper_strong: require('../../assets/tones/beeper_strong.wav'),
  square_soft: require('../../assets/tones/square_soft.wav'),
  square_normal: require('../../assets/tones/square_normal.wav'),
  square_strong: require('../../assets/tones/square_strong.wav'),
  siren_soft: require('../../assets/tones/siren_soft.wav'),
  siren_normal: require('../../assets/tones/siren_normal.wav'),
  siren_strong: require('../../assets/tones/siren_strong.wav'),
};
