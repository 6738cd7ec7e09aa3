import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

const DOUBLE_TAP_MS = 450;

/**
 * False for a moment after a control comes into view, so that the touch that brought it up cannot
 * press it.
 */
export function useArmed() {
  const [armed, setArmed] = useState(false);
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setArmed(true), DOUBLE_TAP_MS);
      return () => {
        clearTimeout(timer);
        setArmed(false);
      };
    }, []),
  );
  return armed;
}
