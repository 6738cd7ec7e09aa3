import type { Ports } from '@/ports';

import type { Store } from '.';
import { selectNextChange } from './selectors/waking';
import { refreshOwnership } from './thunks/purchase';
import { rebook } from './thunks/rebook';
import { open, ringEnded } from './thunks/lifecycle';

/** Opens the app and follows the phone until the returned function is called. */
export function run({ dispatch, getState, subscribe }: Store, ports: Ports): () => void {
  // The one timer, set for the next ring or deadline. It only prompts a look at the clock.
  let timer: { at: number; cancel: () => void } | null = null;
  const setTimer = () => {
    const at = selectNextChange(getState());
    if (at === (timer?.at ?? null)) return;
    timer?.cancel();
    timer = at === null ? null : { at, cancel: ports.clock.wakeAt(at, onTimer) };
  };
  const onTimer = () => {
    timer = null;
    void dispatch(rebook());
  };

  const subscriptions = [
    subscribe(setTimer),
    ports.device.onResume(() => dispatch(open())),
    ports.scheduler.onStopped(() => dispatch(ringEnded())),
    ports.billing.onChanged(() => dispatch(refreshOwnership())),
    () => timer?.cancel(),
  ];
  void dispatch(open());
  return () => subscriptions.forEach((end) => end());
}
