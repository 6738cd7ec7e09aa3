// Lets this file, and the plugins that it lists, import TypeScript.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { LANGUAGES } from './client/domain/preferences';
import { permissionTexts } from './client/locales/permissionTexts';
import { version } from './package.json';

/** All that belongs to whoever publishes the app. These are examples: see docs/phones.md. */
export const publisher = {
  bundleId: 'com.example.surerise',
  appleTeamId: 'ABCDE12345',
  productId: 'com.example.surerise.unlock',
  supportAddress: 'support@surerise.example',
  /** Where publishing/privacy.html is published. */
  privacyUrl: 'https://surerise.example/privacy',
};

const isStoreBuild = process.env.APP_VARIANT === 'store';

const examples = Object.entries(publisher).filter(([, value]) =>
  /\bexample\b|^ABCDE12345$/.test(value),
);
if (isStoreBuild && examples.length > 0) {
  const names = examples.map(([name]) => `publisher.${name}`).join(', ');
  throw new Error(`A store build needs your own values. In app.config.ts, replace ${names}.`);
}

/** Both stores want a higher one with each upload. */
const buildNumber = 1;

const page = '#0C0A09';

/** Expo's template and libraries ask for these, and the app uses none of them. */
const blockedPermissions = [
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACTIVITY_RECOGNITION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

export const fontFiles = [
  ...['400Regular', '600SemiBold', '800ExtraBold'].map(
    (weight) => `node_modules/@expo-google-fonts/nunito/${weight}/Nunito_${weight}.ttf`,
  ),
  'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Feather.ttf',
];

const config: ExpoConfig = {
  name: 'Surerise',
  slug: 'surerise',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: page,
  primaryColor: '#FB923C',
  icon: './assets/images/icon.png',
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, { ios: permissionTexts[language] }]),
  ),
  ios: {
    bundleIdentifier: publisher.bundleId,
    appleTeamId: publisher.appleTeamId,
    buildNumber: String(buildNumber),
    // AlarmKit dates from 26.0, but plays an app's own tones only from 26.1.
    deploymentTarget: '26.1',
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...permissionTexts.en,
      NSLocationDefaultAccuracyReduced: true,
      // The stored state holds the location reading.
      RCTAsyncStorageExcludeFromBackup: true,
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: [
        {
          // The store module keeps its note of a pending purchase there.
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['CA92.1'],
        },
        {
          // The alarm module reads it to tell whether the phone was off when a ring was due.
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategorySystemBootTime',
          NSPrivacyAccessedAPITypeReasons: ['35F9.1'],
        },
      ],
    },
  },
  android: {
    package: publisher.bundleId,
    versionCode: buildNumber,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: page,
    },
    blockedPermissions,
  },
  plugins: [
    './plugins/withoutPush.ts',
    './plugins/withSingleTop.ts',
    ['./plugins/withStorageLimit.ts', { megabytes: 256 }],
    ...(isStoreBuild ? ['./plugins/withoutLocalNetwork.ts'] : []),
    './modules/surerise-alarm/plugin/ios.ts',
    './modules/surerise-alarm/plugin/android.ts',
    '@bacons/apple-targets',
    // An app built with Xcode 27 does not launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-font', { fonts: fontFiles }],
    // All our languages run left to right, so a right-to-left phone must not mirror the layout.
    ['expo-localization', { supportedLocales: LANGUAGES, supportsRTL: false }],
    [
      'expo-location',
      { locationAlwaysPermission: false, locationAlwaysAndWhenInUsePermission: false },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash.png', imageWidth: 200, backgroundColor: page },
    ],
  ],
  experiments: { reactCompiler: true },
  extra: { productId: publisher.productId, supportAddress: publisher.supportAddress },
};

export default config;
