import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** Calls back each time the screen comes to the front. */
export function useOnFocus(handler: () => unknown) {
  const focused = useIsFocused();
  const onFocus = useEffectEvent(handler);
  useEffect(() => {
    if (focused) onFocus();
  }, [focused]);
}
