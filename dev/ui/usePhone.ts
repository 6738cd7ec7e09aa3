import { useEffect, useState, useSyncExternalStore } from 'react';

import { MINUTE } from '@/domain/time';

import { preferencesOf } from '../phone/preferences';
import type { SimulatedPhone } from '../phone/simulatedPhone';

export interface PhoneProps {
  phone: SimulatedPhone;
}

export const useSnapshot = (phone: SimulatedPhone) =>
  useSyncExternalStore(phone.subscribe, phone.getSnapshot);

/** The phone's clock, renewed every `step` and whenever it is put forward. */
export function usePhoneNow({ ports: { clock } }: SimulatedPhone, step = MINUTE) {
  const [now, setNow] = useState(clock.now);
  useEffect(
    () => clock.wakeAt(now + step - (now % step), () => setNow(clock.now())),
    [clock, now, step],
  );
  return now;
}

/**
 * Writes instants as the simulated system does: in English, in the phone's zone and clock style.
 */
export function useSystemFormat(phone: SimulatedPhone, options: 'time' | 'date' | 'both') {
  const { zone, language, hourCycle } = useSnapshot(phone).settings;
  const { uses24hourClock } = preferencesOf({ language, hourCycle, textScale: 1 });
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone: zone || undefined,
    hourCycle: uses24hourClock ? 'h23' : 'h12',
    ...(options !== 'date' && { hour: 'numeric', minute: '2-digit' }),
    ...(options !== 'time' && { weekday: 'short', month: 'short', day: 'numeric' }),
  });
  return format.format;
}
