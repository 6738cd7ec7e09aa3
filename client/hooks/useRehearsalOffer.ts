import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { selectRehearsalDue } from '@/store/selectors/alarms';
import { rehearsalShown } from '@/store/slices/profile';
import { bookTestRing, TEST_RING_DELAY } from '@/store/thunks/reliability';

import { useBusy } from './useBusy';
import { useAppDispatch, useAppSelector } from './useStore';

/** The offer of a test ring after the first alarm. It is made once, and is null at other times. */
export function useRehearsalOffer() {
  const dispatch = useAppDispatch();
  const focused = useIsFocused();
  const due = useAppSelector(selectRehearsalDue) && focused;
  const [stage, setStage] = useState<'offered' | 'booked' | 'failed' | null>(null);
  const [busy, run] = useBusy();

  if (due && stage === null) setStage('offered');
  useEffect(() => {
    if (due) dispatch(rehearsalShown());
  }, [due, dispatch]);
  useEffect(() => {
    if (stage !== 'booked') return;
    const timer = setTimeout(() => setStage(null), TEST_RING_DELAY);
    return () => clearTimeout(timer);
  }, [stage]);

  const book = async () => setStage((await dispatch(bookTestRing())) ? 'booked' : 'failed');
  return stage && { stage, busy, onAccept: () => run(book), onDecline: () => setStage(null) };
}
