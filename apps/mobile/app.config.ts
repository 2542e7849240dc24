import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';
import { withHealthConnectRationale } from './plugins/health-connect-rationale.ts';

const APP_ID = process.env.APP_ID ?? 'app.fettle';
const BUILD_NUMBER = process.env.BUILD_NUMBER ?? '1';
const BACKGROUND_COLOR = '#0a0a0a';
const ASYNC_STORAGE_SIZE_MB = 200;
const MICROPHONE_PURPOSE =
  'The voice coach listens for “Hey coach” during a workout. Nothing is recorded.';

if (!/^[1-9]\d{0,8}$/.test(BUILD_NUMBER)) {
  throw new Error(`BUILD_NUMBER must be an integer from 1 to 999999999, got "${BUILD_NUMBER}"`);
}

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const passkeyDomains = apiUrl?.startsWith('https://')
  ? [`webcredentials:${new URL(apiUrl).hostname}`]
  : [];
// A development build gets its API address from Metro, after prebuild.
const privacyUrl = apiUrl ? `${apiUrl.replace(/\/+$/, '')}/privacy` : 'fettle://settings/privacy';

const config: ExpoConfig = {
  name: 'Fettle',
  slug: 'fettle',
  scheme: 'fettle',
  version: '1.2.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/brand/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    associatedDomains: passkeyDomains,
    config: { usesNonExemptEncryption: false },
    // The share sheet's Save Image action requires this string.
    infoPlist: {
      NSPhotoLibraryAddUsageDescription: 'Fettle saves the result card that you chose.',
    },
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-icon.png',
      monochromeImage: './assets/brand/monochrome-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    permissions: [
      'android.permission.health.READ_SLEEP',
      'android.permission.health.READ_RESTING_HEART_RATE',
      'android.permission.health.READ_HEART_RATE_VARIABILITY',
      'android.permission.SCHEDULE_EXACT_ALARM',
    ],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/brand/splash.png', imageWidth: 120, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      'expo-build-properties',
      {
        android: {
          minSdkVersion: 26,
          // expo-gl calls `GLContext.flush` by name from C++ and has no keep rule of its own.
          extraProguardRules: '-keep class expo.modules.gl.** { *; }',
        },
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-notifications',
      {
        icon: './assets/brand/notification-icon.png',
        color: '#ef6f4f',
        enableRemoteNotifications: false,
      },
    ],
    ['expo-audio', { microphonePermission: MICROPHONE_PURPOSE, enableBackgroundPlayback: false }],
    [
      'expo-camera',
      {
        cameraPermission:
          'Fettle counts your reps and measures your shape on this phone. No image is kept or sent.',
        microphonePermission: MICROPHONE_PURPOSE,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-speech-recognition',
      {
        microphonePermission: MICROPHONE_PURPOSE,
        speechRecognitionPermission: 'The voice coach recognises your commands on this phone.',
      },
    ],
    [
      'react-native-health',
      {
        healthSharePermission:
          'Your sleep, resting heart rate and heart-rate variability set today’s workout intensity. They never leave this phone.',
        // App Store validation requires this string, although the app requests no write access.
        healthUpdatePermission: 'Fettle never writes to Apple Health.',
      },
    ],
  ],
};

export default withGradleProperties(
  withHealthConnectRationale(config, privacyUrl),
  (gradleConfig) => {
    const key = 'AsyncStorage_db_size_in_MB';
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((item) => item.type !== 'property' || item.key !== key),
      { type: 'property', key, value: String(ASYNC_STORAGE_SIZE_MB) },
    ];
    return gradleConfig;
  },
);
