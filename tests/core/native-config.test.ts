import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { compileModsAsync } from 'expo/config-plugins';

import appJson from '../../app.json';
import nativeEn from '../../constants/locales/native-en.json';
import nativeHi from '../../constants/locales/native-hi.json';
import packageJson from '../../package.json';
import withOfflineRelease from '../../plugins/with-offline-release';
import withReleaseSigning from '../../plugins/with-release-signing';
import { scratchFolder } from '../support/scratch';

const scratch = scratchFolder();
let android;
let ios;

beforeAll(() => {
  const args = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const output = execFileSync(process.execPath, args, { env: { ...process.env, EXPO_OFFLINE: '1' } });
  ({ android, ios } = JSON.parse(String(output))._internal.modResults);
});

function permissions(removed) {
  return android.manifest.manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
    .map(({ $ }) => $['android:name'].split('.').at(-1))
    .sort();
}

test('Android asks for no microphone, overlay or push, and makes no cloud backup', () => {
  expect(permissions(true)).toEqual(['RECEIVE', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW']);
  expect(permissions(false)).toEqual([
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('Android release builds lose INTERNET', async () => {
  expect(appJson.expo.plugins).toContain('./plugins/with-offline-release');
  await compileModsAsync(withOfflineRelease({ name: 'app', slug: 'app' }), {
    projectRoot: scratch(),
    platforms: ['android'],
  });
  expect(readFileSync(scratch('android/app/src/release/AndroidManifest.xml'), 'utf8')).toContain(
    '<uses-permission android:name="android.permission.INTERNET" tools:node="remove" />',
  );
});

describe('the generated Android project', () => {
  const template = () =>
    String(
      execFileSync('tar', ['-xzO', '-f', '-', 'package/android/app/build.gradle'], {
        input: readFileSync(path.join(path.dirname(require.resolve('expo/package.json')), 'template.tgz')),
      }),
    );

  async function generatedFrom(buildScript) {
    const file = scratch('signing/android/app/build.gradle');
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(file, buildScript);
    await compileModsAsync(withReleaseSigning({ name: 'app', slug: 'app' }), {
      projectRoot: scratch('signing'),
      platforms: ['android'],
    });
    return readFileSync(file, 'utf8');
  }

  test("signs a release with the builder's key, and leaves debug builds alone", async () => {
    expect(appJson.expo.plugins).toContain('./plugins/with-release-signing');
    const generated = await generatedFrom(template());
    expect(generated.startsWith(template())).toBe(true);
    const added = generated.slice(template().length);
    expect(added).toContain('android.buildTypes.release.signingConfig = android.signingConfigs.create(');
    expect(added).not.toMatch(/(buildTypes|signingConfigs)\.debug/);
    for (const field of ['storePassword', 'keyAlias', 'keyPassword']) {
      expect(added).toMatch(new RegExp(`${field} = releaseKey\\.RELEASE_\\w+\\n`));
    }
  });

  test('stops a release without a key, and takes no secret from the environment into a file', async () => {
    jest.replaceProperty(process, 'env', { ...process.env, RELEASE_KEY_PASSWORD: 'open sesame' });
    const generated = await generatedFrom(template());
    expect(generated).toMatch(
      /:preReleaseBuild[^]*throw new GradleException\("A release needs your own signing key/,
    );
    expect(generated).not.toContain('open sesame');
  });

  test('is the same when it is generated again', async () => {
    const once = await generatedFrom(template());
    expect(await generatedFrom(once)).toBe(once);
  });
});

test('Android has a notification icon, and updates are off', () => {
  const metaData = Object.fromEntries(
    android.manifest.manifest.application[0]['meta-data'].map(({ $ }) => [$['android:name'], $]),
  );
  expect(metaData['expo.modules.notifications.default_notification_icon']['android:resource']).toBe(
    '@drawable/notification_icon',
  );
  expect(metaData['expo.modules.updates.ENABLED']['android:value']).toBe('false');
});

test('iOS has no push entitlement or microphone, and every permission text in both languages', () => {
  expect(ios.entitlements).toEqual({});
  expect(ios.infoPlist).toMatchObject({
    UIUserInterfaceStyle: 'Automatic',
    CFBundleLocalizations: ['en', 'hi'],
  });
  const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(keys.sort()).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
  for (const key of keys) {
    expect(nativeEn.ios[key]).toBe(ios.infoPlist[key]);
    expect(nativeHi.ios[key]).toMatch(/[\u0900-\u097F]/);
  }
});

test('a right-to-left phone does not mirror the app', () => {
  expect(ios.infoPlist.ExpoLocalization_supportsRTL).toBe(false);
  expect(android.strings.resources.string).toContainEqual(
    expect.objectContaining({
      $: expect.objectContaining({ name: 'ExpoLocalization_supportsRTL' }),
      _: 'false',
    }),
  );
});

test('About shows the version of the package', () => {
  expect(appJson.expo.version).toBe(packageJson.version);
});
