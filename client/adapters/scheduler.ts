// On Android the module posts its own notifications. Only scheduler.ios.ts imports
// expo-notifications, which keeps that package out of the Android bundle.
export { nativeScheduler as scheduler } from './nativeScheduler';
