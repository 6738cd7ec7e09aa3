import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '@/constants/theme';
import { TONE_GROUPS, TONE_IDS, toneGroup, type ToneId } from '@/domain/alarms/alarm';
import type { Sound } from '@/domain/rings/ladder';
import { useLocale } from '@/locales/locale';
import { toneName } from '@/locales/phrases';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Column } from '../Layout';
import { Overlay } from '../Overlay';
import { Page, PageScroll } from '../Page';
import { Section } from '../Section';
import { TitleBar } from '../TitleBar';
import { Touchable } from '../Touchable';
import { IntensityPicker } from './IntensityPicker';
import { PlayButton, type TonePreview } from './PlayButton';

export interface SoundProps extends Sound {
  preview: TonePreview;
  onChange(change: Partial<Sound>): void;
}

export function TonePicker({
  toneId,
  intensity,
  preview,
  onChange,
  onClose,
}: SoundProps & { onClose(): void }) {
  const locale = useLocale();
  const { t } = locale;
  const choose = (change: Partial<Sound>) => {
    onChange(change);
    preview.play({ toneId, intensity, ...change });
  };
  const row = (id: ToneId) => (
    <View key={id} style={[styles.row, id === toneId && styles.chosen]}>
      <Touchable
        role="radio"
        label={toneName(locale, id)}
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
        <AppText weight="semibold">{toneName(locale, id)}</AppText>
      </Touchable>
      <PlayButton toneId={id} intensity={intensity} preview={preview} />
    </View>
  );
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
          {TONE_GROUPS.map((group) => (
            <Section key={group} title={t(`editor.${group}Tones`)}>
              <Column gap={space.sm}>
                {TONE_IDS.filter((id) => toneGroup(id) === group).map(row)}
              </Column>
            </Section>
          ))}
        </PageScroll>
      </Page>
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
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
  },
});
