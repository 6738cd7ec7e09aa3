/**
 * Keeps the second tap of a double tap from pressing whatever the first one brought up. A press
 * blocks the spot that it landed on for a moment. The rest of the screen answers at once.
 */
import { useLayoutEffect, useRef, useState, useSyncExternalStore } from 'react';
import { type NativeTouchEvent, StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 450;
/** How far a second tap can land from the first. */
const BLOCKED_RADIUS = 32;

interface Point {
  x: number;
  y: number;
}

let blocked: Point | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;
const listeners = new Set<() => void>();

function setBlocked(spot: Point | null) {
  blocked = spot;
  clearTimeout(timer);
  if (spot) timer = setTimeout(() => setBlocked(null), DOUBLE_TAP_MS);
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/**
 * Whether a press counts. A second tap can come before the shield is drawn, so this refuses it too.
 * A press from a keyboard or TalkBack has no position, and always counts.
 */
export function acceptPress({ pageX: x, pageY: y }: NativeTouchEvent, repeatable: boolean) {
  if (!x && !y) return true;
  if (blocked && Math.hypot(x - blocked.x, y - blocked.y) < BLOCKED_RADIUS - 1) return false;
  if (!repeatable) setBlocked({ x, y });
  return true;
}

function Shield({ x, y }: Point) {
  const frame = useRef<View>(null);
  const [origin, setOrigin] = useState({ x: 0, y: 0 });
  useLayoutEffect(() => {
    const bounds = frame.current?.getBoundingClientRect();
    if (bounds?.x || bounds?.y) setOrigin(bounds);
  }, []);
  return (
    <View ref={frame} collapsable={false} style={styles.frame}>
      <View
        testID="tap-shield"
        aria-hidden
        collapsable={false}
        // A field that has the focus keeps it.
        onPointerDown={(event) => event.preventDefault()}
        style={[
          styles.shield,
          { left: x - origin.x - BLOCKED_RADIUS, top: y - origin.y - BLOCKED_RADIUS },
        ]}
      />
    </View>
  );
}

/** Covers the blocked spot, fields and wheels included. Each window needs one, as its last child. */
export function TapShield() {
  const spot = useSyncExternalStore(subscribe, () => blocked);
  return spot && <Shield {...spot} />;
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  shield: { position: 'absolute', width: 2 * BLOCKED_RADIUS, height: 2 * BLOCKED_RADIUS },
});
