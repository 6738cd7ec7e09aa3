import {
  DarkTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
  usePreventRemove,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import type { StackRoutes } from '@/constants/routes';
import { colors } from '@/constants/theme';
import { useIsFirstRun } from '@/hooks/usePermission';
import { useOnRehearsal, useWakeUpStage } from '@/hooks/useWakeUp';
import { AlarmEditorScreen } from '@/screens/AlarmEditorScreen';
import { LicencesScreen } from '@/screens/LicencesScreen';
import { PaywallScreen } from '@/screens/PaywallScreen';
import { PracticeScreen } from '@/screens/PracticeScreen';
import { PrivacyScreen } from '@/screens/PrivacyScreen';
import { WakeUpScreen } from '@/screens/WakeUpScreen';
import { WelcomeScreen } from '@/screens/WelcomeScreen';
import { WhatHappenedScreen } from '@/screens/WhatHappenedScreen';

import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.page } };

/** A screen beneath, such as an editor that has just saved, cannot take the check away. */
function WakeUpRoute() {
  usePreventRemove(useWakeUpStage() !== null, () => {});
  return <WakeUpScreen />;
}

export function AppNavigator({ wakingUp }: { wakingUp: boolean }) {
  const container = useNavigationContainerRef<StackRoutes>();
  const home = useIsFirstRun() ? 'Welcome' : 'Tabs';

  // The store decides when the check shows. It goes on top, so a half-edited alarm is
  // still there after it.
  useEffect(() => {
    if (!container.isReady() || wakingUp === (container.getCurrentRoute()?.name === 'WakeUp'))
      return;
    Keyboard.dismiss();
    if (wakingUp) container.navigate('WakeUp');
    else container.goBack();
  }, [container, wakingUp]);

  useOnRehearsal((settings) => {
    const practising = container.getCurrentRoute()?.name === 'Practice';
    Keyboard.dismiss();
    container.dispatch(StackActions[practising ? 'replace' : 'push']('Practice', settings));
  });

  return (
    <NavigationContainer ref={container} theme={THEME} documentTitle={{ enabled: false }}>
      {/* With `getComponent`, a screen's code runs only when it is first opened. */}
      <Stack.Navigator
        initialRouteName={home}
        screenOptions={{
          headerShown: false,
          animation: 'fade_from_bottom',
          animationDuration: 250,
        }}
      >
        <Stack.Screen name="Welcome" getComponent={() => WelcomeScreen} />
        <Stack.Screen name="Tabs" getComponent={() => TabNavigator} />
        <Stack.Screen name="AlarmEditor" getComponent={() => AlarmEditorScreen} />
        <Stack.Screen name="Practice" getComponent={() => PracticeScreen} />
        <Stack.Screen name="Paywall" getComponent={() => PaywallScreen} />
        <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
        <Stack.Screen name="Licences" getComponent={() => LicencesScreen} />
        <Stack.Screen name="WhatHappened" getComponent={() => WhatHappenedScreen} />
        <Stack.Screen name="WakeUp" component={WakeUpRoute} options={{ gestureEnabled: false }} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
