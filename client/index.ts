import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { phonePorts } from '@/adapters';
import App from '@/App';

void SplashScreen.preventAutoHideAsync();

function Root() {
  const app = createElement(App, { ports: phonePorts });
  return createElement(SafeAreaProvider, { initialMetrics: initialWindowMetrics }, app);
}

registerRootComponent(Root);
