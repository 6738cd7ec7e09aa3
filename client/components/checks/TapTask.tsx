import { Animated, StyleSheet, View } from 'react-native';

import { colors, glow, radius, space, tint } from '@/constants/theme';
import { useLocale } from '@/locales/locale';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Column } from '../Layout';
import { PageScroll } from '../Page';
import { Touchable } from '../Touchable';
import { useScreenLayout } from '../useScreenLayout';
import { CheckFrame, type Frame } from './CheckFrame';
import { CountdownDial } from './Countdown';
import { RoundMarker } from './RoundMarker';
import type { TaskProps } from './TaskBody';
import { TouchWatcher } from './TouchWatcher';
import { useTapDelay } from './useTapDelay';

interface Props extends TaskProps<'tap'> {
  frame: Frame;
}

/** The button moves each round (bottom, top, middle), so the user has to look for it. */
export function TapTask({ task, round, rounds, frame, onChange }: Props) {
  const { t } = useLocale();
  const { gutter, short, top } = useScreenLayout();
  const { ready, touched, progress, onTouch } = useTapDelay();
  const color = ready ? 'ink' : 'green';
  const waiting = touched ? 'check.letGo' : 'check.oneMoment';
  const button = (
    <Touchable
      label={t('check.awake')}
      haptic={null}
      disabled={!ready}
      onPress={() => onChange(task)}
      style={[
        styles.button,
        ready && styles.ready,
        { marginHorizontal: gutter, height: short ? 120 : 180 },
      ]}
    >
      <View style={styles.track}>
        <Animated.View
          testID="tap-fill"
          style={[styles.fill, { transform: [{ scaleX: progress }] }]}
        />
      </View>
      <Icon name="sun" size={short ? 36 : 46} color={color} />
      <AppText center size="hero" maxScale={1} color={color} selectable={false}>
        {t(ready ? 'check.awake' : waiting)}
      </AppText>
    </Touchable>
  );
  const marker = rounds > 1 && (
    <View style={styles.marker}>
      <RoundMarker round={round} rounds={rounds} />
    </View>
  );

  const dial = short ? 170 : 250;
  return (
    <TouchWatcher onTouch={onTouch}>
      {round === 0 ? (
        <CheckFrame {...frame} dialY={top + 40 + dial * 0.6}>
          <PageScroll foot="footer">
            <View style={!short && styles.dial}>
              <CountdownDial size={dial} {...frame.countdown} />
            </View>
          </PageScroll>
          {marker}
          {button}
        </CheckFrame>
      ) : (
        <CheckFrame {...frame}>
          {marker}
          <Column fill style={round > 1 && styles.middle}>
            {button}
          </Column>
        </CheckFrame>
      )}
    </TouchWatcher>
  );
}

const styles = StyleSheet.create({
  dial: { paddingTop: space.md },
  marker: { alignSelf: 'center', paddingVertical: space.sm },
  middle: { justifyContent: 'center', paddingTop: space.xxl },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: tint('green', 0.5),
    backgroundColor: tint('green', 0.06),
  },
  ready: { borderColor: colors.green, backgroundColor: colors.green, ...glow('green') },
  track: { position: 'absolute', inset: 0, borderRadius: radius.sheet - 1, overflow: 'hidden' },
  fill: { flex: 1, backgroundColor: tint('green', 0.18), transformOrigin: 'left' },
});
