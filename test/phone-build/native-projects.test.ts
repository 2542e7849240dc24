import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';

const INFO_PLIST = 'ios/Fettle/Info.plist';
const ENTITLEMENTS = 'ios/Fettle/Fettle.entitlements';
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';

// Prebuild runs on a copy, so that it does not replace a developer's own native projects.
const projectDirectory = mkdtempSync(join(tmpdir(), 'fettle-prebuild-'));

beforeAll(() => {
  for (const path of ['app.config.ts', 'package.json', 'plugins', 'assets/brand']) {
    cpSync(join('apps/mobile', path), join(projectDirectory, path), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'));
  writeFileSync(join(projectDirectory, '.env'), 'BUILD_NUMBER=42');
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], { cwd: projectDirectory });
}, 10 * 60_000);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

function readProjectFile(path: string) {
  return readFileSync(join(projectDirectory, path), 'utf8');
}

test.each([
  'Camera',
  'Microphone',
  'SpeechRecognition',
  'HealthShare',
  'HealthUpdate',
  'PhotoLibraryAdd',
])('iOS has its own purpose string for %s', (name) => {
  expect(readProjectFile(INFO_PLIST)).toMatch(
    new RegExp(`NS${name}UsageDescription</key>\\s*<string>(?!Allow)`),
  );
});

test.each(['com.apple.developer.healthkit', 'webcredentials:api.example.com'])(
  'iOS has the entitlement %s',
  (entitlement) => {
    expect(readProjectFile(ENTITLEMENTS)).toContain(entitlement);
  },
);

test('iOS has no remote push entitlement', () => {
  expect(readProjectFile(ENTITLEMENTS)).not.toContain('aps-environment');
});

test('iOS has no background mode', () => {
  expect(readProjectFile(INFO_PLIST)).not.toContain('UIBackgroundModes');
});

test('Android requests only the permissions that the app uses', () => {
  const requests = readProjectFile(MANIFEST).matchAll(
    /<uses-permission android:name="android\.permission\.([\w.]+)"\/>/g,
  );

  expect([...requests].map((match) => match[1]!).sort()).toEqual([
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECORD_AUDIO',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'health.READ_HEART_RATE_VARIABILITY',
    'health.READ_RESTING_HEART_RATE',
    'health.READ_SLEEP',
  ]);
});

test('Android excludes the app’s data from backups', () => {
  expect(readProjectFile(MANIFEST)).toContain('android:allowBackup="false"');
});

test('Health Connect’s privacy link starts the rationale activity on Android 13', () => {
  expect(readProjectFile(MANIFEST)).toMatch(
    /PermissionsRationaleActivity"[^>]*>\s*<intent-filter>\s*<action [^>]*SHOW_PERMISSIONS_RATIONALE/,
  );
});

test('Health Connect’s privacy link starts the rationale activity on Android 14', () => {
  expect(readProjectFile(MANIFEST)).toMatch(
    /PermissionsRationaleActivity"[^>]*>\s*<intent-filter>\s*<action [^>]*VIEW_PERMISSION_USAGE/,
  );
});

test('the rationale activity opens the privacy notice', () => {
  const path = 'android/app/src/main/java/app/fettle/health/PermissionsRationaleActivity.kt';

  expect(readProjectFile(path)).toContain('Uri.parse("https://api.example.com/privacy")');
});

test.each(['android.minSdkVersion=26', 'AsyncStorage_db_size_in_MB=200'])(
  'Gradle has the property %s',
  (property) => {
    expect(readProjectFile('android/gradle.properties')).toContain(property);
  },
);

test('R8 keeps the classes that expo-gl calls by name', () => {
  expect(readProjectFile('android/app/proguard-rules.pro')).toContain(
    '-keep class expo.modules.gl.** { *; }',
  );
});

test.each([
  [INFO_PLIST, /CFBundleVersion<\/key>\s*<string>42</],
  ['android/app/build.gradle', /versionCode 42\b/],
])('%s has the build number from the env file', (path, pattern) => {
  expect(readProjectFile(path)).toMatch(pattern);
});

test('Android compiles the patched expo-speech instead of using its prebuilt library', () => {
  const output = execFileSync(
    'npx',
    ['expo-modules-autolinking', 'resolve', '--platform', 'android', '--json'],
    { cwd: 'apps/mobile', encoding: 'utf8' },
  );

  expect(JSON.parse(output).configuration.buildFromSource).toEqual(['expo-speech']);
});
