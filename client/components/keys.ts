import type { AccessibilityActionEvent, NativeSyntheticEvent } from 'react-native';

/** Props that make a view answer hardware keys. */
export const onKeys = (handlers: Record<string, () => void>) => ({
  onKeyDown(event: NativeSyntheticEvent<{ key: string }>) {
    const handler = handlers[event.nativeEvent.key];
    if (!handler) return;
    event.preventDefault();
    handler();
  },
});

interface Adjustable {
  label: string;
  value: number;
  min: number;
  max: number;
  text: string;
  onStep(step: 1 | -1): void;
}

/** Props that let a screen reader and the arrow keys step a value. */
export function adjustable({ label, value, min, max, text, onStep }: Adjustable) {
  const up = () => onStep(1);
  const down = () => onStep(-1);
  return {
    accessible: true,
    accessibilityRole: 'adjustable' as const,
    tabIndex: 0 as const,
    'aria-label': label,
    'aria-valuenow': value,
    'aria-valuemin': min,
    'aria-valuemax': max,
    'aria-valuetext': text,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
      onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
    ...onKeys({ ArrowUp: up, ArrowRight: up, ArrowDown: down, ArrowLeft: down }),
  };
}
