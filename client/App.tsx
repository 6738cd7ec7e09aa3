import Feather from '@expo/vector-icons/Feather';
import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { loadAsync, useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { Provider } from 'react-redux';

import { ErrorBoundary, ErrorPage } from '@/components/ErrorPage';
import { PortsContext } from '@/hooks/usePorts';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { LocaleContext } from '@/locales/locale';
import { AppNavigator } from '@/navigation/AppNavigator';
import type { Ports } from '@/ports';
import { createStore } from '@/store';
import { run } from '@/store/run';
import { selectLocale } from '@/store/selectors/session';
import { open } from '@/store/thunks/lifecycle';

const FONTS = { Nunito_400Regular, Nunito_600SemiBold, Nunito_800ExtraBold, ...Feather.font };

// The fonts load while the store starts. `useFonts` joins this request and reports how it ended.
void Promise.allSettled([loadAsync(FONTS)]);

/** Renders nothing, which keeps the splash screen up, until the state and fonts have loaded. */
function Shell() {
  const dispatch = useAppDispatch();
  const status = useAppSelector((state) => state.session.status);
  const locale = useAppSelector(selectLocale);
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const waiting = status === 'loading' || status === 'loaded' || !(fontsLoaded || fontError);

  useEffect(() => {
    if (!waiting) SplashScreen.hide();
  }, [waiting]);

  if (waiting) return null;
  return (
    <LocaleContext value={locale}>
      <StatusBar style="light" />
      <ErrorBoundary>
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
  useEffect(() => run(store, ports), [store, ports]);
  return (
    <PortsContext value={ports}>
      <Provider store={store}>
        <Shell />
      </Provider>
    </PortsContext>
  );
}
