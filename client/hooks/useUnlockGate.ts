import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

import type { StackProps, StackRoutes } from '@/constants/routes';

import { useOnFocus } from './useOnFocus';
import { useTrial } from './usePurchase';

/** Runs an action now or, if the trial has ended, after the user unlocks on the Paywall. */
export function useUnlockGate() {
  const navigation = useNavigation<StackProps<'Tabs'>['navigation']>();
  const { checkLockedOut } = useTrial();
  const waiting = useRef<(() => void) | null>(null);

  useOnFocus(() => {
    const action = waiting.current;
    waiting.current = null;
    if (action && !checkLockedOut()) action();
  });

  return (blocked: NonNullable<StackRoutes['Paywall']['blocked']>, action: () => void) => {
    if (!checkLockedOut()) return action();
    waiting.current = action;
    navigation.navigate('Paywall', { blocked });
  };
}
