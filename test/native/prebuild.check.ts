/** Generates both native projects and reads them. Building them takes the platforms' own SDKs. */

import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { describe, it } from 'node:test';

import { AndroidConfig } from 'expo/config-plugins';

import { iconFont, nunito, nunitoOnIos, type Weight } from '@/constants/theme';
import { INTENSITIES, TONE_NAMES } from '@/domain/alarms/alarm';
import { LANGUAGES } from '@/domain/preferences';
import { permissionTexts } from '@/locales/permissionTexts';

import { fontFiles } from '../../app.config';
import { generateProjects, readXcodeTarget } from './generatedProjects';

const { root, at, read, linked } = generateProjects();

const TONES = Object.values(TONE_NAMES).flatMap((name) =>
  INTENSITIES.map((intensity) => `${name}_${intensity}.wav`),
);

function assertHas(whole: string | string[] | undefined, ...parts: string[]) {
  for (const part of parts) assert.ok(whole?.includes(part), `${part} is missing`);
}

describe('the iOS project', () => {
  const app = readXcodeTarget(root, 'Surerise');
  const widget = readXcodeTarget(root, 'SureriseCountdown');
  const plist = read('ios/Surerise/Info.plist').replace(/>\s+</g, '><');

  it('links both modules', () => {
    const modules = linked('apple');
    assertHas(modules['surerise-alarm'], '"SureriseAlarm"', '"SureriseAlarmModule"');
    assertHas(modules['surerise-store'], '"SureriseStore"', '"SureriseStoreModule"');
  });

  it('asks for iOS 26.1 throughout, since a pod that asks for more is left out silently', () => {
    assert.equal(JSON.parse(read('ios/Podfile.properties.json'))['ios.deploymentTarget'], '26.1');
    assert.deepEqual(app.setting('IPHONEOS_DEPLOYMENT_TARGET'), ['26.1', '26.1']);
    assert.deepEqual(widget.setting('IPHONEOS_DEPLOYMENT_TARGET'), ['26.1', '26.1']);
    assertHas(read('modules/surerise-alarm/ios/SureriseAlarm.podspec'), "ios: '26.1'");
    assertHas(read('modules/surerise-store/ios/SureriseStore.podspec'), "ios: '26.1'");
  });

  it('compiles the intents into the app and registers them at launch', () => {
    assertHas(app.members, 'RingIntents.swift in Sources');
    assertHas(read('ios/Surerise/RingIntents.swift'), 'func registerRingIntents()');
    assert.match(
      read('ios/Surerise/AppDelegate.swift'),
      /didFinishLaunchingWithOptions[^}]+registerRingIntents\(\)/,
    );
  });

  it('embeds the countdown widget, signed and versioned with the app', () => {
    assertHas(plist, '<key>NSSupportsLiveActivities</key><true/>');
    assertHas(app.members, 'SureriseCountdown.appex in Embed Foundation Extensions');
    assert.deepEqual(widget.folders, ['countdown']);
    assert.deepEqual(
      widget.members.filter((member) => !member.endsWith(' in Frameworks')),
      [],
    );
    assert.deepEqual(
      widget.setting('PRODUCT_BUNDLE_IDENTIFIER'),
      app.setting('PRODUCT_BUNDLE_IDENTIFIER').map((id) => `${id}.countdown`),
    );
    for (const key of ['DEVELOPMENT_TEAM', 'MARKETING_VERSION']) {
      assert.deepEqual(widget.setting(key), app.setting(key));
    }
  });

  it('embeds each font, under the PostScript name that the theme gives it', () => {
    const weights = Object.keys(nunito) as Weight[];
    const fonts = [...weights.map((one) => [nunito[one], nunitoOnIos[one]]), [iconFont, iconFont]];
    for (const [byFile, onIos] of fonts) {
      const file = `${byFile.fontFamily}.ttf`;
      assertHas(app.members, `${file} in Resources`);
      assertHas(plist, '<key>UIAppFonts</key>', `<string>${file}</string>`);
      const source = fontFiles.find((one) => one.endsWith(file));
      const name = Buffer.from(onIos.fontFamily, 'utf16le').swap16();
      assert.ok(readFileSync(at(source)).includes(name), `${file} has another name`);
    }
  });

  it('bundles all 24 tones, each just under 30 seconds long', () => {
    for (const tone of TONES) {
      assertHas(app.members, `${tone} in Resources`);
      const wav = readFileSync(at(`ios/Surerise/Tones/${tone}`));
      const seconds = (wav.length - 44) / wav.readUInt32LE(28);
      assert.ok(seconds >= 24 && seconds < 30, `${tone} lasts ${seconds} s`);
    }
  });

  it('gives the reason for each permission in every language', () => {
    for (const [key, text] of Object.entries(permissionTexts.en)) {
      assertHas(plist, `<key>${key}</key><string>${text}</string>`);
    }
    for (const language of LANGUAGES) {
      assertHas(plist, `<string>${language}</string>`);
      const strings = read(`ios/Surerise/Supporting/${language}.lproj/InfoPlist.strings`);
      assertHas(strings, ...Object.values(permissionTexts[language]));
      for (const line of strings.split('\n')) assert.match(line, /^\w+ = "[^"\\]+";$/);
    }
  });

  it('uses the scene life cycle', () => {
    assertHas(plist, '<key>UIApplicationSceneManifest</key>');
  });

  it('has no entitlement, no background mode and no permission beyond its own', () => {
    assert.doesNotMatch(read('ios/Surerise/Surerise.entitlements'), /<key>/);
    assert.doesNotMatch(plist, /UIBackgroundModes/);
    // The local network key is the development launcher's, and a store build drops it.
    assert.deepEqual(
      plist.match(/\w+UsageDescription/g)?.sort(),
      [...Object.keys(permissionTexts.en), 'NSLocalNetworkUsageDescription'].sort(),
    );
  });

  it('may save the week image to the photo library', () => {
    assertHas(plist, '<key>NSPhotoLibraryAddUsageDescription</key>');
  });

  it('keeps its layout left to right', () => {
    assertHas(plist, '<key>ExpoLocalization_supportsRTL</key><false/>');
  });

  it('gives a reason for reading the user defaults and the boot time', () => {
    const manifest = read('ios/Surerise/PrivacyInfo.xcprivacy').replace(/<[^>]+>|\s/g, '');
    assertHas(
      manifest,
      'UserDefaultsNSPrivacyAccessedAPITypeReasonsCA92.1',
      'SystemBootTimeNSPrivacyAccessedAPITypeReasons35F9.1',
    );
  });

  it('reads a coarse location and keeps it out of backups', () => {
    assertHas(plist, '<key>NSLocationDefaultAccuracyReduced</key><true/>');
    assertHas(plist, '<key>RCTAsyncStorageExcludeFromBackup</key><true/>');
  });
});

describe('the Android project', () => {
  const MAIN = 'android/app/src/main';
  const MODULE = 'modules/surerise-alarm/android/src/main';

  async function readManifest(folder: string) {
    const { readAndroidManifestAsync } = AndroidConfig.Manifest;
    const file = await readAndroidManifestAsync(at(`${folder}/AndroidManifest.xml`));
    const permissions = (removed: boolean) =>
      (file.manifest['uses-permission'] ?? [])
        .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
        .map(({ $ }) => $['android:name'].replace(/^android\.permission\./, ''));
    return {
      application: file.manifest.application?.[0],
      asked: permissions(false),
      removed: permissions(true),
    };
  }

  it('links both modules', () => {
    const modules = linked('android');
    assertHas(modules['surerise-alarm'], 'SureriseAlarmModule', 'SureriseAlarmPackage');
    assertHas(modules['surerise-store'], 'SureriseStoreModule');
  });

  it('leaves out the packages that bring push messaging and install tracking', () => {
    const modules = linked('android');
    assert.equal(modules['expo-notifications'], undefined);
    assert.equal(modules['expo-application'], undefined);
  });

  it('embeds each font, under the file name that the theme gives it', () => {
    for (const { fontFamily } of [...Object.values(nunito), iconFont]) {
      assert.ok(
        existsSync(at(`${MAIN}/assets/fonts/${fontFamily}.ttf`)),
        `${fontFamily} is missing`,
      );
    }
  });

  it('bundles all 24 tones and keeps them from the resource shrinker', () => {
    const kept = read(`${MAIN}/res/raw/surerise_keep.xml`);
    for (const tone of TONES) {
      const bundled = readFileSync(at(`${MAIN}/res/raw/${tone}`));
      assert.ok(bundled.equals(readFileSync(at(`assets/tones/${tone}`))), `${tone} differs`);
      assertHas(kept, `@raw/${tone.replace('.wav', '')}`);
    }
  });

  it('can ring before the first unlock, through components that no other app can start', async () => {
    const { application } = await readManifest(MODULE);
    const { activity = [], service = [], receiver = [] } = application ?? {};
    const components: Record<string, unknown>[] = [...activity, ...service, ...receiver].map(
      ({ $ }) => $,
    );
    for (const component of components) {
      const name = String(component['android:name']);
      assert.ok(existsSync(at(`${MODULE}/java/${name.replaceAll('.', '/')}.kt`)), name);
      assert.equal(component['android:directBootAware'], 'true', name);
      assert.equal(component['android:exported'], 'false', name);
    }
    assert.ok(components.some((one) => one['android:showWhenLocked'] === 'true'));
    assert.ok(components.some((one) => one['android:foregroundServiceType'] === 'systemExempted'));
  });

  it('hears of each event that removes or shifts its rings', () => {
    assertHas(
      read(`${MODULE}/AndroidManifest.xml`),
      'action.LOCKED_BOOT_COMPLETED',
      'action.BOOT_COMPLETED',
      'action.MY_PACKAGE_REPLACED',
      'action.TIME_SET',
      'action.TIMEZONE_CHANGED',
      'action.SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED',
    );
  });

  it('starts React only once the phone has been unlocked', async () => {
    const application = await AndroidConfig.Paths.getMainApplicationAsync(root);
    const activity = await AndroidConfig.Paths.getMainActivityAsync(root);
    assert.match(application.contents, /FirstUnlock\.runAfter\(this\) \{ startReact\(\) \}\s+\}/);
    assert.match(application.contents, /fun startReact\(\)[\s\S]+loadReactNative\(this\)/);
    assertHas(activity.contents, 'FirstUnlock.runWaiting()');
  });

  // Gradle merges in the libraries' manifests later. docs/phones.md has a check of the result.
  it('asks for these permissions and no others', async () => {
    const manifests = await Promise.all([MAIN, MODULE].map(readManifest));
    assert.deepEqual([...new Set(manifests.flatMap(({ asked }) => asked))].sort(), [
      'ACCESS_COARSE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_SYSTEM_EXEMPTED',
      'HIGH_SAMPLING_RATE_SENSORS',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'POST_PROMOTED_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'USE_EXACT_ALARM',
      'USE_FULL_SCREEN_INTENT',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  it('removes what libraries ask for, and the network from release builds', async () => {
    assertHas(
      (await readManifest(MAIN)).removed,
      'ACCESS_FINE_LOCATION',
      'ACTIVITY_RECOGNITION',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    );
    assertHas((await readManifest('android/app/src/release')).removed, 'INTERNET');
  });

  it('keeps a purchase open while the user is in a banking app', async () => {
    const { application } = await readManifest(MAIN);
    const main = application?.activity?.find(({ $ }) => $['android:name'] === '.MainActivity');
    assert.equal(main?.$['android:launchMode'], 'singleTop');
  });

  it('keeps its layout left to right', () => {
    assert.match(
      read(`${MAIN}/res/values/strings.xml`),
      /"ExpoLocalization_supportsRTL"[^>]*>false</,
    );
  });

  it('lets the stored record grow past 6 MB', () => {
    assert.match(read('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=256$/m);
  });

  it('stays out of cloud backup', async () => {
    const { application } = await readManifest(MAIN);
    const rules = 'xml/surerise_data_extraction_rules';
    assert.equal(application?.$['android:allowBackup'], 'false');
    assert.equal(application.$['android:dataExtractionRules'], `@${rules}`);
    assertHas(read(`${MODULE}/res/${rules}.xml`), '<cloud-backup>');
  });

  it('offers every language in the per-app language setting', () => {
    const tags = LANGUAGES.map((language) => `"${language}"`);
    assertHas(read(`${MAIN}/res/xml/locales_config.xml`), ...tags);
  });
});

describe('a store build', () => {
  const env = { APP_VARIANT: 'store' };

  it('refuses the example publisher values, and names them', () => {
    assert.throws(
      () => generateProjects({ env }),
      /replace publisher.bundleId, .*appleTeamId, .*productId, .*supportAddress, .*privacyUrl/,
    );
  });

  it('has none of the development launcher’s local network keys', () => {
    const editConfig = (text: string) =>
      text.replaceAll('.example', '.acme').replace("'ABCDE12345'", "'A1B2C3D4E5'");
    const plist = generateProjects({ env, editConfig }).read('ios/Surerise/Info.plist');
    assert.deepEqual(
      plist.match(/\w+UsageDescription/g)?.sort(),
      Object.keys(permissionTexts.en).sort(),
    );
    assert.doesNotMatch(plist, /NSBonjourServices/);
  });
});
