import type { Ports } from '@/ports';

/** Intercepts one asynchronous call, such as `scheduler.cancel`. */
export type Interceptor = (
  name: string,
  call: () => Promise<unknown>,
  args: unknown[],
) => Promise<unknown>;

const ASYNC_PORTS = ['scheduler', 'storage', 'secureStorage', 'billing'] as const;

/**
 * The ports of one run of the app. Once it is killed, nothing it started reaches the phone and
 * nothing it waits for comes back.
 */
export function startProcess(phonePorts: Ports, intercept: Interceptor = (_, call) => call()) {
  let alive = true;
  const never = () => new Promise<never>(() => {});

  const guard = (port: (typeof ASYNC_PORTS)[number]) =>
    Object.entries(phonePorts[port]).map(([name, method]) => {
      const guarded = (...args: unknown[]) =>
        alive
          ? intercept(`${port}.${name}`, () => (alive ? method(...args) : never()), args).finally(
              () => alive || never(),
            )
          : never();
      return [name, /^on[A-Z]/.test(name) ? method : guarded];
    });

  const guarded = ASYNC_PORTS.map((port) => [port, Object.fromEntries(guard(port))]);
  const ports: Ports = { ...phonePorts, ...Object.fromEntries(guarded) };
  return { ports, kill: () => void (alive = false) };
}
