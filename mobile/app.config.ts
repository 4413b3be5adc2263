import type { ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';
import path from 'node:path';

const APPLICATION_ID = 'app.lamella';
// Expo loads this file alone, so it cannot import `inverseSurface` from the theme.
const BRAND_COLOR = '#1F3328';
const ASYNC_STORAGE_SIZE_MB = 512;

/** Returns an absolute path, because the dev entry point loads this file from another directory. */
function getAssetPath(fileName: string): string {
  return path.join(__dirname, 'assets', fileName);
}

/** Reads a setting that only builds of the production entry point require. */
function readReleaseSetting(name: string): string | undefined {
  const value = process.env[name];
  const profile = process.env.EAS_BUILD_PROFILE;
  if (!value && (profile === 'production' || profile === 'preview')) {
    throw new Error(`${name} is required when EAS_BUILD_PROFILE=${profile}`);
  }
  return value;
}

/** Android limits AsyncStorage to 6 MB by default. */
const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults.push({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: String(ASYNC_STORAGE_SIZE_MB),
    });
    return gradleConfig;
  });

const androidFirebaseFile = readReleaseSetting('GOOGLE_SERVICES_JSON');
const iosFirebaseFile = readReleaseSetting('GOOGLE_SERVICE_INFO_PLIST');
// These plugins fail `expo prebuild` without the Firebase files.
const firebasePlugins =
  androidFirebaseFile && iosFirebaseFile
    ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics']
    : [];

const config: ExpoConfig = {
  name: 'Lamella',
  slug: 'lamella',
  scheme: 'lamella',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: getAssetPath('icon.png'),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    googleServicesFile: iosFirebaseFile,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: androidFirebaseFile,
    // Client photos must not be copied to the phone owner's cloud backup.
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: {
      foregroundImage: getAssetPath('adaptive-icon.png'),
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
    ...firebasePlugins,
    ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Lamella uses the camera for skin photos, labels and certificates.',
        photosPermission: 'Lamella opens only the photos that you choose.',
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: getAssetPath('notification-icon.png'), color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      { image: getAssetPath('splash-icon.png'), imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
  ],
  extra: { apiUrl: readReleaseSetting('EXPO_PUBLIC_API_URL') ?? 'http://127.0.0.1:8080' },
};

export default withAsyncStorageSize(config);
