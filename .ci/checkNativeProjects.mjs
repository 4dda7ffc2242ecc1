// Usage: checkNativeProjects.mjs APP_DIRECTORY
// Asserts the permissions, usage strings, scene support and URL schemes that `expo prebuild` wrote there.
import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { difference, omit, partition, uniq } from 'es-toolkit';
import plist from 'plist';
import { parseStringPromise } from 'xml2js';

const [appDirectory] = process.argv.slice(2);

const EXPECTED_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'VIBRATE',
  'WAKE_LOCK',
];
const EXPECTED_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

function readText(path) {
  return readFileSync(join(appDirectory, path), 'utf8');
}

async function readManifest(path) {
  return (await parseStringPromise(readText(path))).manifest;
}

/** Returns the permissions of `manifests` as Gradle merges them: their union, without the removed ones. */
function mergePermissions(manifests) {
  const elements = manifests.flatMap((manifest) => manifest['uses-permission'] ?? []);
  const [removedNames, declaredNames] = partition(elements, ({ $ }) => $['tools:node'] === 'remove').map(
    (group) => group.map(({ $ }) => $['android:name'].replace('android.permission.', '')),
  );
  return difference(uniq(declaredNames), removedNames).sort();
}

async function checkAndroidProject() {
  const manifest = await readManifest('android/app/src/main/AndroidManifest.xml');
  const libraryManifests = await Promise.all(
    Object.keys(JSON.parse(readText('package.json')).dependencies)
      .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter((path) => existsSync(join(appDirectory, path)))
      .map(readManifest),
  );
  assert.deepEqual(mergePermissions([manifest, ...libraryManifests]), EXPECTED_PERMISSIONS);

  const activity = manifest.application[0].activity.find(({ $ }) => $['android:name'] === '.MainActivity');
  const schemes = activity['intent-filter'].flatMap(({ data = [] }) =>
    data.map(({ $ }) => $['android:scheme']),
  );
  assert.deepEqual(schemes, ['coilside', 'exp+coilside']);
  // With another mode, a link would start a second instance of the app.
  assert.equal(activity.$['android:launchMode'], 'singleTask');
}

function checkIosProject() {
  // A build phase of expo-dev-launcher removes its local network string from release builds.
  const info = omit(plist.parse(readText('ios/Coilside/Info.plist')), ['NSLocalNetworkUsageDescription']);
  const usageKeys = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(usageKeys.sort(), EXPECTED_USAGE_KEYS);
  // Apple rejects the plugins' default, "Allow $(PRODUCT_NAME) to access…", which names no purpose.
  for (const key of usageKeys) assert.match(info[key], /^Coilside /);

  const { UISceneConfigurations: configurations } = info.UIApplicationSceneManifest ?? {};
  const [scene] = configurations?.UIWindowSceneSessionRoleApplication ?? [];
  assert.equal(scene?.UISceneDelegateClassName, 'EXExpoAppSceneDelegate');
  assert.match(readText('ios/Coilside/AppDelegate.swift'), /ExpoReactNativeFactoryProvider/);

  const schemes = info.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);
  assert.ok(schemes.includes('coilside'), `CFBundleURLSchemes must include coilside, received ${schemes}`);
  assert.ok('aps-environment' in plist.parse(readText('ios/Coilside/Coilside.entitlements')));
}

await checkAndroidProject();
checkIosProject();
console.log('The Android manifest and Info.plist are as expected');
