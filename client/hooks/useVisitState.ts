import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { usePorts } from './usePorts';

/** State that starts again from `initial` when the screen is left, entered or resumed. */
export function useVisitState<T>(initial: T) {
  const { device } = usePorts();
  const focused = useIsFocused();
  const [visit, setVisit] = useState<{ focused: boolean } | null>({ focused });
  const [value, setValue] = useState(initial);
  useEffect(() => device.onResume(() => setVisit(null)), [device]);
  if (visit?.focused !== focused) {
    setVisit({ focused });
    setValue(initial);
  }
  return [value, setValue] as const;
}
