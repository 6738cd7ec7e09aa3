import type { Ports } from '@/ports';

import { selectNextChange } from './selectors/waking';
import type { RootState } from './state';
import { open } from './thunks/lifecycle';
import { persist } from './thunks/persist';
import { refreshOwnership } from './thunks/purchase';
import { rebook } from './thunks/rebook';
import type { Store } from '.';

const STORED = ['agenda', 'tasks', 'profile', 'place'] as const;

const showsOtherScreen = ({ session }: RootState) => session.status === 'ready' && !session.wakeUp;

/** Opens the app and follows the phone until the returned function is called. */
export function run({ dispatch, getState, subscribe }: Store, ports: Ports): () => void {
  // The only timer, set for the next ring or deadline. It just starts a rebooking pass.
  let timer: { at: number; cancel: () => void } | null = null;
  const setTimer = () => {
    const at = selectNextChange(getState());
    if (at === (timer?.at ?? null)) return;
    timer?.cancel();
    timer = at === null ? null : { at, cancel: ports.clock.wakeAt(at, onTimer) };
  };
  const onTimer = () => {
    timer = null;
    void dispatch(rebook('timer'));
  };

  let last = getState();
  const onChange = () => {
    const [before, state] = [last, getState()];
    last = state;
    // Storing starts with each change, however slow the scheduler is.
    const changed = STORED.some((slice) => state[slice] !== before[slice]);
    if (changed && state.session.status === 'ready') void dispatch(persist());
    if (showsOtherScreen(state) && !showsOtherScreen(before)) {
      ports.scheduler.hideOverLock().catch((error) => ports.log.error('scheduler', error));
    }
  };

  const subscriptions = [
    subscribe(onChange),
    subscribe(setTimer),
    ports.device.onResume(() => dispatch(open())),
    ports.scheduler.onStopped(() => dispatch(rebook('ring'))),
    ports.billing.onChanged(() => dispatch(refreshOwnership())),
    () => timer?.cancel(),
  ];
  void dispatch(open());
  return () => subscriptions.forEach((end) => end());
}
