import type { Interceptor } from '../../test/fakes/process';

let calls = 0;

/** The browser tests wait until no call is pending before they kill the app or move the clock. */
function countCalls(change: number) {
  calls += change;
  document.documentElement.dataset.calls = String(calls);
}

/**
 * On a phone a native call answers in a later task, so the screen can be drawn while the app waits.
 */
export const overTheBridge: Interceptor = async (_, call) => {
  countCalls(1);
  await new Promise((arrive) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => arrive(port1.close());
    port2.postMessage(null);
  });
  countCalls(-1);
  return call();
};
