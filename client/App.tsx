import Feather from '@expo/vector-icons/Feather';
import { loadAsync, useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useLayoutEffect, useState } from 'react';
import { Provider } from 'react-redux';

import { ErrorBoundary, ErrorPage } from '@/components/ErrorPage';
import { PortsContext, usePorts } from '@/hooks/usePorts';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { LocaleContext } from '@/locales/locale';
import { AppNavigator } from '@/navigation/AppNavigator';
import type { Ports } from '@/ports';
import { createStore } from '@/store';
import { run } from '@/store/run';
import { selectLocale } from '@/store/selectors/session';
import { open } from '@/store/thunks/lifecycle';

// The icon font loads while the store starts. `useFonts` joins this request and reports how it ended.
void Promise.allSettled([loadAsync(Feather.font)]);

/** Renders nothing, which keeps the splash screen up, until the state and fonts have loaded. */
function Shell() {
  const { log } = usePorts();
  const dispatch = useAppDispatch();
  const status = useAppSelector((state) => state.session.status);
  const locale = useAppSelector(selectLocale);
  const [fontsLoaded, fontError] = useFonts(Feather.font);
  const waiting = status === 'loading' || status === 'loaded' || !(fontsLoaded || fontError);

  useEffect(() => {
    if (!waiting) SplashScreen.hide();
  }, [waiting]);

  if (waiting) return null;
  return (
    <LocaleContext value={locale}>
      <StatusBar style="light" />
      <ErrorBoundary onError={(error) => log.error('render', error)}>
        {status === 'ready' ? (
          <AppNavigator />
        ) : (
          <ErrorPage cause={status} onRetry={() => dispatch(open())} />
        )}
      </ErrorBoundary>
    </LocaleContext>
  );
}

/**
 * The whole app. The entry point gives it the phone's ports and puts it inside the safe-area
 * contexts.
 */
export default function App({ ports }: { ports: Ports }) {
  const [store] = useState(() => createStore(ports));
  // A layout effect starts reading storage without waiting for a frame.
  useLayoutEffect(() => run(store, ports), [store, ports]);
  return (
    <PortsContext value={ports}>
      <Provider store={store}>
        <Shell />
      </Provider>
    </PortsContext>
  );
}
