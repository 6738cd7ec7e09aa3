import type { PendingRing } from '@/domain/rings/ring';
import { type AlarmScheduler, REFUSALS, RingRefused } from '@/ports/alarmScheduler';

import { type PendingRing as NativeRing, SureriseAlarm } from '../../modules/surerise-alarm';

const withNulls = ({ wallClock, soundingSince, ...ring }: NativeRing): PendingRing => ({
  ...ring,
  wallClock: wallClock ? { ...wallClock, weekday: wallClock.weekday ?? null } : null,
  soundingSince: soundingSince ?? null,
});

/** The alarm module as a port. */
export const nativeScheduler: AlarmScheduler = {
  schedule: (ring) =>
    SureriseAlarm.schedule(ring).catch((error: Error & { code?: string }) => {
      const refusal = REFUSALS.find((code) => code === error.code);
      throw refusal ? new RingRefused(refusal) : error;
    }),
  cancel: (systemId) => SureriseAlarm.cancel(systemId),
  listPending: async () => (await SureriseAlarm.listPending()).map(withNulls),
  stop: (systemId) => SureriseAlarm.stop(systemId),
  onStopped(handler) {
    const subscription = SureriseAlarm.addListener('onStopped', () => handler());
    return () => subscription.remove();
  },
  readJournal: () => SureriseAlarm.readJournal(),
  acknowledge: (entryIds) => SureriseAlarm.acknowledge(entryIds),
  showCountdown: (countdown) => SureriseAlarm.showCountdown(countdown),
  endCountdown: () => SureriseAlarm.endCountdown(),
  getReadiness: () => SureriseAlarm.getReadiness(),
  requestPermission: () => SureriseAlarm.requestPermission(),
  openSettings: (setting) => SureriseAlarm.openSettings(setting),
};
