import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { selectPermission } from '@/store/selectors/rings';
import { askPermission, fixPermission } from '@/store/thunks/reliability';

import { useAppDispatch, useAppSelector } from './useStore';

export const useIsFirstRun = () => useAppSelector((state) => !state.profile.onboardingDone);

export function usePermission() {
  const dispatch = useAppDispatch();
  return {
    granted: useAppSelector(selectPermission) === 'granted',
    ask: () => dispatch(askPermission()),
    fix: () => dispatch(fixPermission()),
  };
}

/** Sends the user to grant the permission, and runs the action if they do so from this screen. */
export function useAfterPermission() {
  const { granted, fix } = usePermission();
  const focused = useIsFocused();
  const waiting = useRef<(() => void) | null>(null);
  useEffect(() => {
    const action = waiting.current;
    waiting.current = null;
    if (granted && focused) action?.();
  }, [granted, focused]);

  return (action: () => void) => {
    if (granted) return action();
    waiting.current = action;
    void fix();
  };
}
