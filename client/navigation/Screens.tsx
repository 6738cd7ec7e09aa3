import { startTransition, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TapShield } from '@/components/doubleTap';
import { usePorts } from '@/hooks/usePorts';
import { useWakeUpStage } from '@/hooks/useWakeUp';
import { WakeUpScreen } from '@/screens/WakeUpScreen';

import { AppNavigator } from './AppNavigator';

/**
 * A launch during a waking shows its screen alone, which is quicker than loading the navigators
 * first. They are mounted unseen once its result shows, so that the list is ready after it.
 */
export function Screens() {
  const { clock } = usePorts();
  const stage = useWakeUpStage();
  const [alone, setAlone] = useState(stage !== null);
  const [prepared, setPrepared] = useState(false);
  if (alone && stage === null) setAlone(false);

  const prepares = alone && stage === 'result';
  useEffect(() => {
    if (prepares) void clock.whenIdle().then(() => startTransition(() => setPrepared(true)));
  }, [clock, prepares]);

  return (
    <View style={styles.fill}>
      {(prepared || !alone) && (
        <View aria-hidden={alone} collapsable={false} style={[styles.fill, alone && styles.unseen]}>
          <AppNavigator wakingUp={stage !== null && !alone} />
        </View>
      )}
      {alone && (
        <View style={StyleSheet.absoluteFill}>
          <WakeUpScreen />
        </View>
      )}
      <TapShield />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  unseen: { display: 'none' },
});
