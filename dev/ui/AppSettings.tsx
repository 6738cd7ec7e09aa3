import type { ReadinessWarning } from '@/domain/rings/readiness';

import type { AlarmSystemState } from '../../test/fakes/alarmSystem';
import { Toggle } from './Controls';
import { type PhoneProps, useSnapshot } from './usePhone';

const SETTINGS: Record<'android' | 'ios', [ReadinessWarning, string][]> = {
  android: [
    ['notifications', 'Notifications'],
    ['ringChannel', 'Alarms pop on screen'],
    ['fullScreen', 'Full-screen alarms'],
    ['doNotDisturb', 'Alarms pass Do Not Disturb'],
    ['battery', 'Unrestricted battery'],
  ],
  ios: [
    ['notifications', 'Notifications'],
    ['liveActivities', 'Live Activities'],
  ],
};

/** The system's settings page for the app. */
export function AppSettings({ phone }: PhoneProps) {
  const { settings, system } = useSnapshot(phone);
  const { permission, warnings } = system;
  const set = (fields: Partial<AlarmSystemState>) => {
    phone.system.update(fields);
    phone.change();
  };
  return (
    <>
      <Toggle
        label="Alarm permission"
        on={permission === 'granted'}
        onChange={(on) => set({ permission: on ? 'granted' : 'denied' })}
      />
      {SETTINGS[settings.platform].map(([warning, label]) => (
        <Toggle
          key={warning}
          label={label}
          on={!warnings.includes(warning)}
          onChange={(on) =>
            set({
              warnings: on ? warnings.filter((one) => one !== warning) : [...warnings, warning],
            })
          }
        />
      ))}
    </>
  );
}
