import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Provider } from 'react-redux';

import { ErrorBoundary, ErrorPage } from '@/components/ErrorPage';
import { PortsContext, usePorts } from '@/hooks/usePorts';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { LocaleContext } from '@/locales/locale';
import { Screens } from '@/navigation/Screens';
import type { Ports } from '@/ports';
import { createStore } from '@/store';
import { run } from '@/store/run';
import { selectLocale } from '@/store/selectors/session';
import { open } from '@/store/thunks/lifecycle';

/** Renders nothing, which keeps the splash screen up, until the state has loaded. */
function Shell() {
  const { log } = usePorts();
  const dispatch = useAppDispatch();
  const status = useAppSelector((state) => state.session.status);
  const locale = useAppSelector(selectLocale);
  const waiting = status === 'loading' || status === 'loaded';

  useEffect(() => {
    if (!waiting) SplashScreen.hide();
  }, [waiting]);

  if (waiting) return null;
  return (
    <LocaleContext value={locale}>
      <StatusBar style="light" />
      <ErrorBoundary onError={(error) => log.error('render', error)}>
        {status === 'ready' ? (
          <Screens />
        ) : (
          <ErrorPage cause={status} onRetry={() => dispatch(open())} />
        )}
      </ErrorBoundary>
    </LocaleContext>
  );
}

/**
 * Starts the app on a phone's ports, so that storage is being read before the first render. The
 * entry point puts `view` inside the safe-area contexts.
 */
export function startApp(ports: Ports) {
  const store = createStore(ports);
  return {
    stop: run(store, ports),
    view: (
      <PortsContext value={ports}>
        <Provider store={store}>
          <Shell />
        </Provider>
      </PortsContext>
    ),
  };
}
