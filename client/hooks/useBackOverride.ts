import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `active`, Back calls the handler and does not leave the screen. */
export function useBackOverride(active: boolean, handler: () => unknown) {
  usePreventRemove(active, handler);

  // With no screen beneath, the navigator leaves Back to Android, which would close the app.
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
