import type { RingChanges } from '@/domain/rings/ring';
import type { AlarmScheduler } from '@/ports/alarmScheduler';

import type { SureriseAlarm } from '../../modules/surerise-alarm';

/** Adapts the native alarm module to the scheduler port. */
export function schedulerOn(module: typeof SureriseAlarm): AlarmScheduler {
  const apply = (changes: Partial<RingChanges>) =>
    module.applyChanges(JSON.stringify({ book: [], cancel: [], silence: [], ...changes }));
  return {
    schedule: (ring) => apply({ book: [ring] }),
    cancel: (systemId) => apply({ cancel: [systemId] }),
    apply,
    listPending: async () => JSON.parse(await module.listPending()),
    onStopped(handler) {
      const subscription = module.addListener('onStopped', () => handler());
      return () => subscription.remove();
    },
    readActivity: async () => JSON.parse(await module.readActivity()),
    acknowledge: (entryId) => module.acknowledge(entryId),
    stop: () => module.stop(),
    setCountdown: (countdown) => module.setCountdown(countdown && JSON.stringify(countdown)),
    hideOverLock: () => module.hideOverLock(),
    getReadiness: () => module.getReadiness(),
    requestPermission: () => module.requestPermission(),
    openSettings: (setting) => module.openSettings(setting),
  };
}
