import execa from 'execa';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { version } from '../package.json';
import { listReleaseProblems, MEDIA_STORE_PATHS } from './check-release-inputs';

const ENVIRONMENT = {
  APPLICATION_ID: 'com.example.backlane',
  BUILD_NUMBER: '7',
  FIREBASE_API_KEY: 'api-key',
  FIREBASE_PROJECT_ID: 'demo-backlane',
  FIREBASE_APP_ID: 'app-id',
  FIREBASE_AUTH_DOMAIN: 'backlane.example.com',
  GOOGLE_MAPS_IOS_KEY: 'ios-key',
  GOOGLE_MAPS_ANDROID_KEY: 'android-key',
  CONTACT_EMAIL: 'hello@example.com',
};

describe('listReleaseProblems', () => {
  function listProblems(environment, storeExpression = 'createStore()') {
    const rootDirectory = mkdtempSync(path.join(tmpdir(), 'backlane-release-'));
    for (const storePath of MEDIA_STORE_PATHS) {
      const filePath = path.join(rootDirectory, storePath);
      mkdirSync(path.dirname(filePath), { recursive: true });
      writeFileSync(filePath, `export const operatorMediaStore: MediaStore | null = ${storeExpression};`);
    }
    const problems = listReleaseProblems(environment, rootDirectory);
    rmSync(rootDirectory, { recursive: true });
    return problems;
  }

  test('passes complete settings and stores', () => {
    expect(listProblems(ENVIRONMENT)).toEqual([]);
  });

  test('names every variable of .env.example when none is set', () => {
    const names = Object.keys(parseEnv(readFileSync('.env.example', 'utf8').replace(/=$/gm, '=value')));
    expect(listProblems({}).sort()).toEqual(names.map((name) => `${name} is not set.`).sort());
  });

  test.each([
    ['FIREBASE_API_KEY', ''],
    ['FIREBASE_AUTH_DOMAIN', 'https://backlane.example.com'],
    ['APPLICATION_ID', 'backlane'],
    ['BUILD_NUMBER', '1.0'],
    ['CONTACT_EMAIL', 'hello'],
  ])('refuses %s="%s"', (name, value) => {
    expect(listProblems({ ...ENVIRONMENT, [name]: value })).toEqual([expect.stringContaining(name)]);
  });

  test('names both media stores while they are null', () => {
    expect(listProblems(ENVIRONMENT, 'null')).toEqual(MEDIA_STORE_PATHS.map((name) => expect.stringContaining(name)));
  });
});

describe('native config', () => {
  function introspectConfig(variant) {
    const env = { ...ENVIRONMENT, APP_VARIANT: variant, EXPO_NO_DOTENV: '1', EXPO_OFFLINE: '1' };
    return JSON.parse(
      execa.sync('expo', ['config', '--type', 'introspect', '--json'], { preferLocal: true, env }).stdout,
    );
  }

  const config = introspectConfig('');
  const { infoPlist, entitlements } = config._internal.modResults.ios;
  const { manifest } = config._internal.modResults.android.manifest;
  const [application] = manifest.application;

  test('has the version of package.json and the build number', () => {
    expect(infoPlist).toMatchObject({ CFBundleShortVersionString: version, CFBundleVersion: '7' });
    expect(config.android.versionCode).toBe(7);
  });

  test('gives each platform its Maps key', () => {
    expect(infoPlist.GMSApiKey).toBe('ios-key');
    expect(application['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-key' },
    });
  });

  test('claims the links of the auth domain', () => {
    const filter = application.activity[0]['intent-filter'].find(({ $ }) => $?.['android:autoVerify']);
    expect(filter.data.map(({ $ }) => $['android:host'] + $['android:pathPrefix'])).toEqual([
      'backlane.example.com/__/auth/links',
      'backlane.example.com/place/',
      'backlane.example.com/user/',
    ]);
    expect(entitlements['com.apple.developer.associated-domains']).toEqual(['applinks:backlane.example.com']);
  });

  test('declares no unused Android permission', () => {
    const permissions = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
    expect(permissions.map(({ $ }) => $['android:name'].replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('has its own text for each iOS permission', () => {
    const usageEntries = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
    const ownText = expect.stringMatching(/^Backlane /);
    expect(Object.fromEntries(usageEntries)).toEqual({
      NSCameraUsageDescription: ownText,
      NSLocationWhenInUseUsageDescription: ownText,
      NSMotionUsageDescription: ownText,
      NSPhotoLibraryUsageDescription: ownText,
      // A build phase of expo-dev-client removes this one from release builds.
      NSLocalNetworkUsageDescription: expect.stringMatching(/^Expo Dev Launcher /),
    });
  });

  test('runs the release check by default', () => {
    expect(config.plugins).toContain('./release/with-release-check');
  });

  test('skips the release check only under another application id', () => {
    const { plugins, ios, android } = introspectConfig('development');
    expect(plugins).not.toContain('./release/with-release-check');
    expect([ios.bundleIdentifier, android.package]).toEqual(['com.example.backlane.dev', 'com.example.backlane.dev']);
  });
});
