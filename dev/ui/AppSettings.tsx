import { READINESS_WARNINGS, type ReadinessWarning } from '@/domain/rings/readiness';

import type { AlarmSystemState } from '../../test/fakes/alarmSystem';
import { Toggle } from './Controls';
import { type PhoneProps, useSnapshot } from './usePhone';

const SETTING_NAMES: Record<ReadinessWarning, string> = {
  notifications: 'Notifications',
  ringChannel: 'Alarm notifications pop on screen',
  fullScreen: 'Full-screen alarms',
  doNotDisturb: 'Alarms pass Do Not Disturb',
  battery: 'Unrestricted battery',
  liveActivities: 'Live Activities',
};

/** The system's settings page for the app. */
export function AppSettings({ phone }: PhoneProps) {
  const { permission, warnings } = useSnapshot(phone).system;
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
      {READINESS_WARNINGS.map((warning) => (
        <Toggle
          key={warning}
          label={SETTING_NAMES[warning]}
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
