import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { PracticeSettings } from '@/domain/checks/rehearsal';

export type TabRoutes = {
  Alarms: undefined;
  Record: undefined;
  Reliability: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  Tabs: undefined;
  /** With no id it makes a new alarm. */
  AlarmEditor: { id?: string };
  Practice: PracticeSettings;
  /** `blocked` is what the user was trying to do. */
  Paywall: { blocked: 'create' | 'switchOn' | null };
  Privacy: undefined;
  Licences: undefined;
  WakeUp: undefined;
  WhatHappened: undefined;
};

export type StackProps<Route extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Route
>;

export type TabProps<Route extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Route>,
  StackProps<'Tabs'>
>;
