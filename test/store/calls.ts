/** Ways to watch, fail and hold up the app's calls to the phone. They can be combined. */
import { InjectedError } from '../fakes/injectedError';
import { settle, type TestPhone } from '../support/testPhone';

/**
 * Takes over the calls with this name, and this first argument if one is given. Returns the undo.
 */
function takeOver(
  phone: TestPhone,
  [wanted, first]: [RegExp | string, unknown?],
  handle: (call: () => Promise<unknown>, args: unknown[]) => Promise<unknown>,
) {
  const others = phone.intercept;
  let active = true;
  phone.intercept = (name, call, args) =>
    active && name.match(wanted) && (first === undefined || args[0] === first)
      ? handle(() => others(name, call, args), args)
      : others(name, call, args);
  return () => void (active = false);
}

/** A list that gains the arguments of each such call from now on. */
export function watch(phone: TestPhone, name: RegExp | string) {
  const calls: unknown[][] = [];
  takeOver(phone, [name], (call, args) => {
    calls.push(args);
    return call();
  });
  return calls;
}

/** Returns a function that ends the failures. */
export const fail = (phone: TestPhone, name: string, first?: unknown) =>
  takeOver(phone, [name, first], () => Promise.reject(new InjectedError(`${name} failed`)));

/** Returns a function that releases the calls and lets the app finish. */
export function holdUp(phone: TestPhone, name: string) {
  let release: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  takeOver(phone, [name], (call) => call().finally(() => released));
  return () => {
    release();
    return settle();
  };
}

export const SCHEDULER_WRITES =
  /^scheduler\.(schedule|cancel|apply|stop|acknowledge|setCountdown)$/;
