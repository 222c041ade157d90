import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const APPLICATION_ID = 'app.sabal.mobile';

const IOS_PERMISSION_TEXT = {
  en: {
    NSCameraUsageDescription: 'Sabal uses the camera to photograph your license when you claim a facility.',
    NSPhotoLibraryUsageDescription: 'Sabal uses the photo you choose as proof when you claim a facility.',
  },
  es: {
    NSCameraUsageDescription: 'Sabal usa la cámara para fotografiar su licencia cuando usted reclama un centro.',
    NSPhotoLibraryUsageDescription: 'Sabal usa la foto que usted elija como comprobante cuando reclama un centro.',
  },
};

function getFilePath(filePath: unknown, defaultPath: string): string {
  return typeof filePath === 'string' && filePath !== '' ? filePath : defaultPath;
}

// expo-notifications links Firebase Messaging, which would register a push token. All notifications are local.
const withoutPushRegistration: ConfigPlugin = (baseConfig) =>
  withAndroidManifest(baseConfig, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      application,
      'firebase_messaging_auto_init_enabled',
      'false',
    );
    return manifestConfig;
  });

// Android caps AsyncStorage at 6 MB. An update of the offline directory briefly stores two copies of it.
const withLargerStorage: ConfigPlugin = (baseConfig) =>
  withGradleProperties(baseConfig, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      '64',
    );
    return gradleConfig;
  });

const config: ExpoConfig = {
  name: 'Sabal',
  slug: 'sabal',
  scheme: 'sabal',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  experiments: { reactCompiler: true },
  locales: { en: { ios: IOS_PERMISSION_TEXT.en }, es: { ios: IOS_PERMISSION_TEXT.es } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    googleServicesFile: getFilePath(process.env.GOOGLE_SERVICE_INFO_PLIST, './GoogleService-Info.plist'),
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: getFilePath(process.env.GOOGLE_SERVICES_JSON, './google-services.json'),
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#14382B',
    },
    // While the user has not granted this, expo-notifications falls back to inexact alarms.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'com.google.android.gms.permission.AD_ID',
    ],
  },
  plugins: [
    ['@react-native-firebase/app', { ios: { disableSPM: true } }],
    '@react-native-firebase/crashlytics',
    ['expo-build-properties', { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } }],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: true }],
    [
      'expo-camera',
      {
        cameraPermission: IOS_PERMISSION_TEXT.en.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: IOS_PERMISSION_TEXT.en.NSCameraUsageDescription,
        photosPermission: IOS_PERMISSION_TEXT.en.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#1F6B4A' }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#F4F6F3',
        dark: { image: './assets/splash-icon-dark.png', backgroundColor: '#0B100E' },
      },
    ],
  ],
};

export default withLargerStorage(withoutPushRegistration(config));
