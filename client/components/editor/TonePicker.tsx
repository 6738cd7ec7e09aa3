import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '@/constants/theme';
import { type AlarmSettings, TONE_IDS, type ToneId } from '@/domain/alarms/alarm';
import { useLocale } from '@/locales/locale';
import { toneName } from '@/locales/phrases';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Column } from '../Layout';
import { Overlay } from '../Overlay';
import { Page, PageScroll } from '../Page';
import { TitleBar } from '../TitleBar';
import { Touchable } from '../Touchable';
import { IntensityPicker } from './IntensityPicker';
import { TonePreview } from './TonePreview';

type Sound = Pick<AlarmSettings, 'toneId' | 'intensity'>;

export interface SoundProps extends Sound {
  onChange(change: Partial<Sound>): void;
}

export function TonePicker({
  toneId,
  intensity,
  onChange,
  onClose,
}: SoundProps & { onClose(): void }) {
  const locale = useLocale();
  const { t } = locale;
  const [playing, setPlaying] = useState<ToneId | null>(null);
  const choose = (change: Partial<Sound>) => {
    onChange(change);
    setPlaying(change.toneId ?? toneId);
  };
  return (
    <Overlay label={t('editor.tone')} onClose={onClose}>
      <Page
        header={
          <TitleBar
            icon="music"
            title={t('editor.tone')}
            end={<Button small label={t('common.done')} onPress={onClose} />}
          />
        }
      >
        <PageScroll foot="screenEdge">
          <IntensityPicker
            intensity={intensity}
            onChange={(level) => choose({ intensity: level })}
          />
          <Column gap={space.sm}>
            {TONE_IDS.map((id) => {
              const tone = toneName(locale, id);
              return (
                <View key={id} style={[styles.row, id === toneId && styles.chosen]}>
                  <Touchable
                    role="radio"
                    label={tone}
                    aria-checked={id === toneId}
                    haptic="tick"
                    onPress={() => choose({ toneId: id })}
                    style={styles.name}
                  >
                    <Icon
                      name={id === toneId ? 'check-circle' : 'circle'}
                      size={20}
                      color={id === toneId ? 'orange' : 'muted'}
                    />
                    <AppText weight="semibold">{tone}</AppText>
                  </Touchable>
                  <Button
                    iconOnly
                    look={id === playing ? 'primary' : 'tinted'}
                    icon={id === playing ? 'pause' : 'play'}
                    label={t(id === playing ? 'editor.stopPlaying' : 'editor.play', { tone })}
                    onPress={() => setPlaying(id === playing ? null : id)}
                    style={styles.play}
                  />
                </View>
              );
            })}
          </Column>
        </PageScroll>
      </Page>
      {playing && (
        <TonePreview
          key={`${playing} ${intensity}`}
          toneId={playing}
          intensity={intensity}
          onEnd={() => setPlaying(null)}
        />
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 10,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.orange, backgroundColor: colors.selected },
  name: {
    flex: 1,
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
  },
  play: { borderRadius: radius.pill, paddingHorizontal: 0 },
});
