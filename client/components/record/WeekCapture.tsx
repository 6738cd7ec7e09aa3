import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { WeekImage, type WeekImageProps } from './WeekImage';

interface Props extends WeekImageProps {
  /** Called once, with the view to capture, when the image has been drawn. */
  onDrawn(view: View): void;
}

/** Draws the week image off screen. */
export function WeekCapture({ onDrawn, ...image }: Props) {
  const view = useRef<View>(null);
  const reported = useRef(false);
  function report() {
    if (reported.current) return;
    reported.current = true;
    requestAnimationFrame(() => view.current && onDrawn(view.current));
  }
  return (
    <View aria-hidden style={styles.offScreen}>
      <View ref={view} testID="week-image" collapsable={false} onLayout={report}>
        <WeekImage {...image} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offScreen: { position: 'absolute', left: -2000, top: 0, pointerEvents: 'none' },
});
