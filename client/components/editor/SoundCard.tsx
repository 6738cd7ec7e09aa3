import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import { useLocale } from '@/locales/locale';
import { toneName } from '@/locales/phrases';

import { CardList } from '../Card';
import { ListRow } from '../ListRow';
import { IntensityPicker } from './IntensityPicker';
import { type SoundProps, TonePicker } from './TonePicker';

export function SoundCard(props: SoundProps) {
  const locale = useLocale();
  const [picking, setPicking] = useState(false);
  return (
    <>
      <CardList>
        <ListRow
          icon="music"
          title={locale.t('editor.tone')}
          value={toneName(locale, props.toneId)}
          onPress={() => setPicking(true)}
        />
        <View style={styles.intensity}>
          <IntensityPicker
            intensity={props.intensity}
            onChange={(intensity) => props.onChange({ intensity })}
          />
        </View>
      </CardList>
      {picking && <TonePicker {...props} onClose={() => setPicking(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  intensity: { padding: space.md },
});
