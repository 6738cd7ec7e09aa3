import { createAlarmSystem, newAlarmSystemState } from '../fakes/alarmSystem';
import { heardAs } from './heard';

export function createFakeSystem({ moment, uuid }) {
  const system = createAlarmSystem(
    { ...newAlarmSystemState(), permission: 'granted' },
    { moment: () => ({ ...moment }), uuid, prompt: async () => true },
  );
  const heard = ({ ring, firing }) => heardAs(ring, firing.fireAt);
  return {
    ...system,
    onRang: (handler) => system.onRang((rang) => handler(heard(rang))),
    sounding: () => system.state.sounding && heard(system.state.sounding),
    appStarted() {},
    appEnded() {},
  };
}
