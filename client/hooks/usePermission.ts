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
