import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 500;

/** False for a moment after mounting, so that the touch that brought a control up cannot press it. */
export function useArmed() {
  const [armed, setArmed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setArmed(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return armed;
}
