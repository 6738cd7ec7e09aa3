import { type PropsWithChildren, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

/** In points: the sideways move that starts a swipe, and the one that completes it. */
const START = 16;
const COMPLETE = 56;
/** In points a second. A flick this fast completes a shorter swipe. */
const FLICK = 600;
/** How much of the finger's move the content follows. */
const FOLLOW = 0.3;

interface Props extends PropsWithChildren {
  /** 1 is to the next page, which lies to the right. */
  onSwipe(step: 1 | -1): void;
}

export function SwipeArea({ onSwipe, children }: Props) {
  const [shift] = useState(() => new Animated.Value(0));
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-START, START])
    .failOffsetY([-START, START])
    .onUpdate(({ translationX }) => shift.setValue(translationX * FOLLOW))
    .onEnd(({ translationX, velocityX }, released) => {
      const isFlick = velocityX * Math.sign(translationX) >= FLICK;
      if (released && (isFlick || Math.abs(translationX) >= COMPLETE)) {
        onSwipe(translationX < 0 ? 1 : -1);
      }
    })
    .onFinalize(() => shift.setValue(0));
  return (
    <GestureHandlerRootView style={styles.frame}>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View testID="swipe-area" style={{ transform: [{ translateX: shift }] }}>
          {children}
        </Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
