import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** The state can be unknown just after launch, which counts as in the foreground. */
const isInForeground = () => !['background', 'inactive'].includes(AppState.currentState);

export const useInForeground = () => useSyncExternalStore(subscribe, isInForeground);
