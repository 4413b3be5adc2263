import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withGradleProperties,
} from 'expo/config-plugins';
import path from 'node:path';

const APPLICATION_ID = 'app.lamella';
// Expo loads this file alone, so it cannot import `inverseSurface` from the theme.
const BRAND_COLOR = '#1F3328';
const ASYNC_STORAGE_SIZE_MB = 512;
const ML_KIT_MODELS_KEY = 'com.google.mlkit.vision.DEPENDENCIES';

/** Returns an absolute path, because the dev entry point loads this file from another directory. */
function getAssetPath(fileName: string): string {
  return path.join(__dirname, 'assets', fileName);
}

/** Reads a setting that only builds of the production entry point require. */
function readReleaseSetting(name: string): string | undefined {
  // eslint-disable-next-line expo/no-dynamic-env-var -- Node runs this file; it is not bundled.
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

/** Has Google Play download the text model at install. Recognition fails until it has arrived. */
const withTextRecognitionModel: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    const attributes = {
      'android:name': ML_KIT_MODELS_KEY,
      'android:value': 'ocr',
      // The dev client's debug manifest sets the same key.
      'tools:replace': 'android:value',
    };
    AndroidConfig.Manifest.removeMetaDataItemFromMainApplication(application, ML_KIT_MODELS_KEY);
    application['meta-data'] = [...(application['meta-data'] ?? []), { $: attributes }];
    return manifestConfig;
  });

const androidFirebaseFile = readReleaseSetting('GOOGLE_SERVICES_JSON');
const iosFirebaseFile = readReleaseSetting('GOOGLE_SERVICE_INFO_PLIST');
// These plugins fail `expo prebuild` without the Firebase files.
const firebasePlugins: ExpoConfig['plugins'] =
  androidFirebaseFile && iosFirebaseFile
    ? [
        // ML Kit is only a pod. Firebase from SPM would link their shared Google libraries twice.
        ['@react-native-firebase/app', { ios: { disableSPM: true } }],
        '@react-native-firebase/crashlytics',
      ]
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
    [
      'expo-build-properties',
      { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
    ],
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

export default withTextRecognitionModel(withAsyncStorageSize(config));
