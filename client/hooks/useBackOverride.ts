import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `active`, Android's Back calls the handler, and leaves neither the screen nor the app. */
export function useBackOverride(active: boolean, handler: () => unknown) {
  const onBack = useEffectEvent(handler);
  useEffect(() => {
    if (!active || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [active]);
}
