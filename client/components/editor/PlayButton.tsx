import { StyleSheet } from 'react-native';

import { radius } from '@/constants/theme';
import type { ToneId } from '@/domain/alarms/alarm';
import type { Sound } from '@/domain/rings/ladder';
import { useLocale } from '@/locales/locale';
import { toneName } from '@/locales/phrases';

import { Button } from '../Button';

export interface TonePreview {
  playing: ToneId | null;
  play(sound: Sound): void;
  stop(): void;
}

export function PlayButton({ toneId, intensity, preview }: Sound & { preview: TonePreview }) {
  const locale = useLocale();
  const playing = preview.playing === toneId;
  const tone = toneName(locale, toneId);
  return (
    <Button
      iconOnly
      look={playing ? 'primary' : 'tinted'}
      icon={playing ? 'square' : 'play'}
      label={locale.t(playing ? 'editor.stopPlaying' : 'editor.play', { tone })}
      onPress={playing ? preview.stop : () => preview.play({ toneId, intensity })}
      style={styles.round}
    />
  );
}

const styles = StyleSheet.create({
  round: { borderRadius: radius.pill, paddingHorizontal: 0 },
});
