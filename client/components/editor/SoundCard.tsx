import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import { toneGroup } from '@/domain/alarms/alarm';
import { useLocale } from '@/locales/locale';
import { spokenLabel, toneName } from '@/locales/phrases';

import { CardList } from '../Card';
import { Column, Row } from '../Layout';
import { ListRow } from '../ListRow';
import { IntensityPicker } from './IntensityPicker';
import { PlayButton } from './PlayButton';
import { type SoundProps, TonePicker } from './TonePicker';

export function SoundCard(props: SoundProps) {
  const { toneId, intensity, preview, onChange } = props;
  const locale = useLocale();
  const { t } = locale;
  const [picking, setPicking] = useState(false);
  return (
    <>
      <CardList>
        <Row gap={0} style={styles.tone}>
          <PlayButton toneId={toneId} intensity={intensity} preview={preview} />
          <Column fill>
            <ListRow
              title={toneName(locale, toneId)}
              detail={t(`editor.${toneGroup(toneId)}`)}
              label={spokenLabel(t('editor.tone'), toneName(locale, toneId))}
              onPress={() => setPicking(true)}
            />
          </Column>
        </Row>
        <View style={styles.intensity}>
          <IntensityPicker
            intensity={intensity}
            onChange={(level) => {
              onChange({ intensity: level });
              if (preview.playing) preview.play({ toneId, intensity: level });
            }}
          />
        </View>
      </CardList>
      {picking && (
        <TonePicker
          {...props}
          onClose={() => {
            preview.stop();
            setPicking(false);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tone: { paddingLeft: space.md },
  intensity: { padding: space.md },
});
