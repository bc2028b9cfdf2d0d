// Generates the iOS and Android projects in a temporary copy, and checks what they declare.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import type * as ConfigPlugins from 'expo/config-plugins';

// The package is CommonJS, and Node cannot detect its named exports.
const { AndroidConfig, IOSConfig } = createRequire(import.meta.url)(
  'expo/config-plugins',
) as typeof ConfigPlugins;

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];

const IOS_USAGE_KEYS = [
  // expo-dev-client adds this key, and a build phase that removes it from release builds.
  'NSLocalNetworkUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationAlwaysUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
];

const ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_BACKGROUND_LOCATION',
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACTIVITY_RECOGNITION',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_LOCATION',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
  'com.google.android.gms.permission.ACTIVITY_RECOGNITION',
];

/** Libraries add these when Gradle merges manifests, unless the app's manifest removes them. */
const REMOVED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
];

function runPrebuild(projectRoot: string): void {
  for (const path of PREBUILD_INPUTS) cpSync(path, join(projectRoot, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(projectRoot, 'node_modules'));
  execFileSync(process.execPath, [resolve('scripts/runExpo.js'), 'prebuild', '--no-install'], {
    cwd: projectRoot,
    env: { ...process.env, CI: '1' },
    stdio: 'inherit',
  });
}

function checkInfoPlist(projectRoot: string): void {
  const path = IOSConfig.Paths.getInfoPlistPath(projectRoot);
  const plist = readFileSync(path, 'utf8').replace(/>\s+</g, '><');
  assert.deepEqual(plist.match(/NS\w+UsageDescription\w*/g)?.sort(), IOS_USAGE_KEYS);
  assert.doesNotMatch(plist, /Allow \$\(PRODUCT_NAME\)/, 'a usage text is a plugin default');
  assert.match(plist, /<key>UIBackgroundModes<\/key><array><string>location<\/string><\/array>/);
  assert.match(plist, /<key>UIUserInterfaceStyle<\/key><string>Automatic</);
  assert.doesNotMatch(plist, /UIFileSharingEnabled/);
}

function checkEntitlements(projectRoot: string): void {
  const path = IOSConfig.Entitlements.getEntitlementsPath(projectRoot);
  assert.ok(path, 'prebuild generated no entitlements file');
  assert.doesNotMatch(readFileSync(path, 'utf8'), /<key>/);
}

function checkAppDelegate(projectRoot: string): void {
  const { contents } = IOSConfig.Paths.getAppDelegate(projectRoot);
  assert.match(contents, /#if !DEBUG[^#]+main\.async[^#]+initializeReactHost\([^#]+#endif/);
  assert.match(contents, /let factory = .+initializeReactHost.+return super\.application/s);
  assert.match(contents, /class AppDelegate.+StyleDidChange.+didFinishLaunching/s);
  assert.match(contents, /"Documents\/SQLite".+isExcludedFromBackup = true.+return super/s);
}

async function checkAndroidManifest(projectRoot: string): Promise<void> {
  const path = await AndroidConfig.Paths.getAndroidManifestAsync(projectRoot);
  const document = await AndroidConfig.Manifest.readAndroidManifestAsync(path);
  const requestedNames: string[] = [];
  const removedNames: string[] = [];
  for (const { $: attributes } of document.manifest['uses-permission'] ?? []) {
    const names = attributes['tools:node'] === 'remove' ? removedNames : requestedNames;
    names.push(attributes['android:name']);
  }
  assert.deepEqual(requestedNames.sort(), ANDROID_PERMISSIONS);
  for (const name of REMOVED_ANDROID_PERMISSIONS) {
    assert.ok(removedNames.includes(name), `${name} is not in blockedPermissions`);
  }
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(document);
  assert.equal(application.$['android:allowBackup'], 'false');
}

const temporaryRoot = mkdtempSync(join(tmpdir(), 'mileage-prebuild-'));
try {
  runPrebuild(temporaryRoot);
  checkInfoPlist(temporaryRoot);
  checkEntitlements(temporaryRoot);
  checkAppDelegate(temporaryRoot);
  await checkAndroidManifest(temporaryRoot);
  console.log('Info.plist, entitlements, AppDelegate and AndroidManifest passed all checks.');
} finally {
  rmSync(temporaryRoot, { recursive: true });
}
