import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { phonePorts } from '@/adapters';
import { startApp } from '@/App';

void SplashScreen.preventAutoHideAsync();

const { view } = startApp(phonePorts);

registerRootComponent(() =>
  createElement(SafeAreaProvider, { initialMetrics: initialWindowMetrics }, view),
);
