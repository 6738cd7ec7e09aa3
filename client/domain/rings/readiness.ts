export type Permission = 'undetermined' | 'granted' | 'denied';

/** Phone settings that can keep a booked ring, or its countdown, from being noticed. */
export const READINESS_WARNINGS = [
  'notifications',
  'fullScreen',
  'doNotDisturb',
  'battery',
  'liveActivities',
] as const;

export type ReadinessWarning = (typeof READINESS_WARNINGS)[number];

/** A page of the system's settings that the app can open. */
export type SystemSetting = ReadinessWarning | 'permission';

export interface Readiness {
  permission: Permission;
  warnings: ReadinessWarning[];
}
