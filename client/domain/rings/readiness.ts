export type Platform = 'ios' | 'android';

export type Permission = 'undetermined' | 'granted' | 'denied';

/** Phone settings that can keep a booked ring, or its countdown, from being noticed. */
export const READINESS_WARNINGS = [
  'doNotDisturb',
  'battery',
  'ringChannel',
  'fullScreen',
  'notifications',
  'liveActivities',
] as const;

export type ReadinessWarning = (typeof READINESS_WARNINGS)[number];

/** A page of the system's settings that the app can open. */
export type SystemSetting = ReadinessWarning | 'permission' | 'vendor';

export interface Readiness {
  permission: Permission;
  warnings: ReadinessWarning[];
  /** This make of phone has settings of its own that can stop a ring. The app cannot read them. */
  vendorHint: boolean;
}
