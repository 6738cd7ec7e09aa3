import { useDeferredValue, useLayoutEffect, useRef, useState } from 'react';
import { PixelRatio, Pressable, StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '../AppText';
import { playHaptic } from '../haptics';
import { wheelRow } from './wheelRow';

const { height: ROW_HEIGHT, snapInterval: SNAP_INTERVAL } = wheelRow(PixelRatio.get());

export const WHEEL_HEIGHT = 3 * ROW_HEIGHT;

/** The column is this many turns long, and is put back to the middle one whenever it is set. */
const TURNS = 41;
const ROWS_AROUND = [-4, -3, -2, -1, 0, 1, 2, 3, 4];
const ROWS_IN_VIEW = [-1, 0, 1];
const REST_MS = 140;

interface RowProps {
  index: number;
  text: string;
  offset: SharedValue<number>;
  onPress(index: number): void;
}

function WheelRow({ index, text, offset, onPress }: RowProps) {
  const look = useAnimatedStyle(() => {
    const distance = Math.abs(offset.get() / ROW_HEIGHT - index);
    return {
      opacity: interpolate(distance, [0, 1, 2], [1, 0.6, 0], 'clamp'),
      transform: [{ scale: interpolate(distance, [0, 1], [1, 0.42], 'clamp') }],
    };
  });
  return (
    <Pressable
      tabIndex={-1}
      accessible={false}
      onPress={() => onPress(index)}
      style={[styles.row, { top: (index + 1) * ROW_HEIGHT }]}
    >
      <Animated.View style={look}>
        <AppText digits size="display" maxScale={0.92} selectable={false}>
          {text}
        </AppText>
      </Animated.View>
    </Pressable>
  );
}

interface Props {
  value: number;
  /** Values run from 0 to one less than this, and wrap. */
  count: number;
  textOf(value: number): string;
  onChange(value: number): void;
  onPressCurrent(): void;
}

/** One endless, snapping column. Only the rows near the middle exist. */
export function WheelColumn({ value, count, textOf, onChange, onPressCurrent }: Props) {
  const middle = count * Math.floor(TURNS / 2);
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const [index, setIndex] = useState(middle + value);
  const [start] = useState({ x: 0, y: index * ROW_HEIGHT });
  const offset = useSharedValue(start.y);
  const animated = !useReducedMotion();
  const dragging = useSharedValue(false);
  // The first render has only the rows that can be seen.
  const rows = useDeferredValue(ROWS_AROUND, ROWS_IN_VIEW);
  const rowInView = useRef(index);
  const restTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const scrollTo = (row: number, smoothly: boolean) =>
    scroller.current?.scrollTo({ y: row * ROW_HEIGHT, animated: smoothly });

  function follow(y: number) {
    const nearest = Math.max(0, Math.round(y / ROW_HEIGHT));
    if (nearest !== rowInView.current) {
      rowInView.current = nearest;
      playHaptic('tick');
      setIndex(nearest);
      onChange(nearest % count);
    }
    // A mouse wheel or a trackpad ends its scroll anywhere.
    clearTimeout(restTimer.current);
    if (Math.abs(y - nearest * ROW_HEIGHT) < 1) return;
    restTimer.current = setTimeout(
      () => dragging.get() || scrollTo(rowInView.current, animated),
      REST_MS,
    );
  }

  const onScroll = useAnimatedScrollHandler({
    onScroll({ contentOffset }) {
      offset.set(contentOffset.y);
      scheduleOnRN(follow, contentOffset.y);
    },
    onBeginDrag: () => dragging.set(true),
    onEndDrag: () => dragging.set(false),
  });

  // A value that was typed or stepped moves the column; one that came from scrolling is
  // already there.
  const [jump, setJump] = useState({ row: index });
  if (index % count !== value) {
    setIndex(middle + value);
    setJump({ row: middle + value });
  }
  useLayoutEffect(() => {
    rowInView.current = jump.row;
    offset.set(jump.row * ROW_HEIGHT);
    scroller.current?.scrollTo({ y: jump.row * ROW_HEIGHT, animated: false });
  }, [jump, offset, scroller]);

  return (
    <Animated.ScrollView
      ref={scroller}
      aria-hidden
      tabIndex={-1}
      nestedScrollEnabled
      scrollsToTop={false}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      snapToInterval={SNAP_INTERVAL}
      scrollEventThrottle={16}
      contentOffset={start}
      contentContainerStyle={{ height: (count * TURNS + 2) * ROW_HEIGHT }}
      onContentSizeChange={() => scrollTo(rowInView.current, false)}
      onScroll={onScroll}
    >
      {rows
        .map((step) => index + step)
        .map((row) => (
          <WheelRow
            key={row}
            index={row}
            text={textOf((row + count) % count)}
            offset={offset}
            onPress={(pressed) =>
              pressed === index ? onPressCurrent() : scrollTo(pressed, animated)
            }
          />
        ))}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: ROW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
