import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { sameValue } from '@/domain/sameValue';

import { usePorts } from './usePorts';

/** State that starts again from `initial` when the screen is left, entered or resumed. */
export function useVisitState<T>(initial: T) {
  const { device } = usePorts();
  const navigation = useNavigation();
  const [value, setValue] = useState(initial);
  const reset = useEffectEvent(() => sameValue(value, initial) || setValue(initial));
  useEffect(() => {
    const subscriptions = [
      navigation.addListener('blur', () => reset()),
      navigation.addListener('focus', () => reset()),
      device.onResume(() => reset()),
    ];
    return () => subscriptions.forEach((end) => end());
  }, [navigation, device]);
  return [value, setValue] as const;
}
