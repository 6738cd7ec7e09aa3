import type { Ring } from '@/domain/rings/ring';

/** A weekly main ring on Mondays at 07:00. */
export const sampleRing: Ring = {
  systemId: '6f1d2c3b-0a4e-4c58-9b7d-2e8f5a1c9d30',
  alarmId: 'work',
  kind: 'main',
  fireAt: Date.parse('2027-01-04T07:00:00Z'),
  afterFirstMs: 0,
  wallClock: { hour: 7, minute: 0, weekday: 1 },
  toneId: 1,
  intensity: 'soft',
  sound: 'glass_soft',
  snoozeMin: 9,
  windowMin: 5,
  texts: {
    title: 'Work',
    stop: 'Stop',
    snooze: 'Snooze',
    snoozed: 'Snoozed',
    check: 'Wake-Up Check',
    confirmBy: 'Confirm by {time}',
    timeUp: 'Time is up',
    channel: 'Alarms',
  },
};
