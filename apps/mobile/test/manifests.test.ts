import { execFile } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const require = createRequire(import.meta.url);
const { XML } = require('expo/config-plugins');
const plist = require('@expo/plist').default;

const appFolder = path.join(import.meta.dirname, '..');
const modules = path.dirname(path.dirname(require.resolve('expo/package.json')));

const androidPermissions = {
  ACCESS_NETWORK_STATE: 'the offline banner',
  ACCESS_WIFI_STATE: 'the offline banner',
  CAMERA: 'photos of invoices',
  DETECT_SCREEN_CAPTURE: 'the module that hides the app in the switcher needs it to start',
  INTERNET: 'our server',
  POST_NOTIFICATIONS: 'reminders',
  RECEIVE_BOOT_COMPLETED: 'reminders survive a restart',
  USE_BIOMETRIC: 'unlocking saved data offline',
  USE_FINGERPRINT: 'the same, before Android 9',
  VIBRATE: 'reminders',
  WAKE_LOCK: 'reminders',
};

const run = promisify(execFile);

let copy;
let manifest;
let infoPlist;

const readCopy = (file) => readFileSync(path.join(copy, file), 'utf8');
const readManifest = async (folder, sourceSet) =>
  (await XML.readXMLAsync({ path: path.join(folder, sourceSet, 'AndroidManifest.xml') })).manifest;
const requests = (from) =>
  [...(from['uses-permission'] ?? []), ...(from['uses-permission-sdk-23'] ?? [])].map(({ $ }) => ({
    name: $['android:name'].replace('android.permission.', ''),
    removed: $['tools:node'] === 'remove',
  }));

beforeAll(async () => {
  copy = mkdtempSync(path.join(tmpdir(), 'edloan-prebuild-'));
  for (const part of ['package.json', 'app.config.ts', 'assets', 'plugins', 'src/shared/ui/theme']) {
    cpSync(path.join(appFolder, part), path.join(copy, part), { recursive: true });
  }
  symlinkSync(modules, path.join(copy, 'node_modules'));
  await run(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: copy,
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EDLOAN_API_URL: 'https://loans.example',
      EDLOAN_BUILD_NUMBER: '42',
    },
  });
  manifest = await readManifest(copy, 'android/app/src/main');
  infoPlist = plist.parse(readCopy('ios/EducationLoan/Info.plist'));
});

afterAll(() => rmSync(copy, { recursive: true, force: true }));

describe('Android', () => {
  // Gradle adds those of the Maven libraries that it fetches, which only a real build shows.
  test("the app's manifest and its npm packages' ask only for the permissions that we need", async () => {
    const libraries = Object.keys(JSON.parse(readCopy('package.json')).dependencies)
      .map((name) => path.join(modules, name))
      .filter((folder) => existsSync(path.join(folder, 'android/src/main/AndroidManifest.xml')));
    const libraryManifests = await Promise.all(
      libraries.map((folder) => readManifest(folder, 'android/src/main')),
    );

    // As Gradle merges them: all that any asks for, less what the app removes.
    const held = new Set([manifest, ...libraryManifests].flatMap(requests).map(({ name }) => name));
    for (const { name, removed } of requests(manifest)) if (removed) held.delete(name);

    expect([...held].sort()).toEqual(Object.keys(androidPermissions));
  });

  test('keeps its data out of backups and a release off plain http', () => {
    const application = manifest.application[0].$;
    expect(application['android:allowBackup']).toBe('false');
    // Android refuses cleartext unless one of these allows it.
    expect(application).not.toHaveProperty('android:usesCleartextTraffic');
    expect(application).not.toHaveProperty('android:networkSecurityConfig');
  });

  test('a release has its build number, and is not signed with the debug key', () => {
    const gradle = readCopy('android/app/build.gradle');
    expect(gradle).toMatch(/versionCode 42\n/);
    const [debug, release] = gradle.slice(gradle.indexOf('buildTypes {')).split('release {');
    expect(debug).toContain('signingConfigs.debug');
    expect(release).not.toContain('signingConfigs.debug');
  });
});

describe('iOS', () => {
  test('asks only for the camera, chosen photos and Face ID, and says why', () => {
    const asked = Object.entries(infoPlist).filter(([key]) => key.includes('UsageDescription'));
    expect(Object.fromEntries(asked)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('invoice'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('tranche request'),
      NSPhotoLibraryAddUsageDescription: expect.stringContaining('Save Image'),
      NSFaceIDUsageDescription: expect.stringContaining('offline'),
    });
  });

  test('has the scene life cycle, without which a build by Xcode 27 stops at launch', () => {
    const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;
    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toEqual([
      expect.objectContaining({ UISceneDelegateClassName: expect.stringContaining('SceneDelegate') }),
    ]);
  });

  test('has its build number, and asks for no entitlement', () => {
    expect(infoPlist.CFBundleVersion).toBe('42');
    expect({ ...plist.parse(readCopy('ios/EducationLoan/EducationLoan.entitlements')) }).toEqual({});
  });

  test("keeps the server's address when Xcode embeds the config, with none of the shell's variables", async () => {
    const scripts = path.join(modules, 'expo-constants/scripts');
    await run('bash', [`${scripts}/with-node.sh`, `${scripts}/getAppConfig.js`, copy, copy], {
      env: { PATH: process.env.PATH, PODS_ROOT: path.join(copy, 'ios/EducationLoan') },
    });
    expect(JSON.parse(readCopy('app.config')).extra.apiUrl).toBe('https://loans.example');
  });

  test('neither runs in the background nor shows its files to other apps', () => {
    expect(infoPlist.UIBackgroundModes ?? []).toEqual([]);
    expect(infoPlist.UIFileSharingEnabled).toBeFalsy();
    expect(infoPlist.LSSupportsOpeningDocumentsInPlace).toBeFalsy();
  });

  test('allows no plain http when built for an https server', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });
});

test('the barcode scanner is left out of both builds', async () => {
  // Android's prebuilt camera library holds the scanner, and only its source reads the property.
  const autolinking = [require.resolve('expo/bin/autolinking'), 'resolve', '--platform', 'android', '--json'];
  const { stdout } = await run(process.execPath, autolinking, { cwd: appFolder });
  expect(JSON.parse(stdout).configuration.buildFromSource).toContain('expo-camera');
  expect(readCopy('android/gradle.properties')).toContain('expo.camera.barcode-scanner-enabled=false');
  expect(JSON.parse(readCopy('ios/Podfile.properties.json'))['expo.camera.barcode-scanner-enabled']).toBe(
    'false',
  );
});
