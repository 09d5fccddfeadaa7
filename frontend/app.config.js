const { withAndroidManifest } = require('expo/config-plugins');

const APPLICATION_ID = 'com.vahini.app';
const BRAND_COLOR = '#6B1D52';

const PERMISSION_TEXTS = require('./assets/locales/en.json').ios;

const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

// Without the key, an Android build crashes when it shows the map. A mod runs only when the native
// project is generated, so Expo Go and bundle exports need no key.
function withRequiredMapsApiKey(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    if (!androidGoogleMapsApiKey) {
      throw new Error('GOOGLE_MAPS_ANDROID_API_KEY is required for a native Android build');
    }
    return manifestConfig;
  });
}

module.exports = withRequiredMapsApiKey({
  name: 'Vahini',
  slug: 'vahini',
  scheme: 'vahini',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  icon: './assets/icon.png',
  // iOS shows its permission prompts in the system's language.
  locales: {
    en: './assets/locales/en.json',
    hi: './assets/locales/hi.json',
    kn: './assets/locales/kn.json',
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    // An offer expires within seconds, so its notification must pass through a Focus mode.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    allowBackup: false,
    // expo-task-manager schedules persisted jobs, which Android refuses without this permission.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    'expo-font',
    'expo-image',
    [
      'expo-image-picker',
      {
        cameraPermission: PERMISSION_TEXTS.NSCameraUsageDescription,
        microphonePermission: false,
        // Never shown, but the App Store refuses a build that links the photo library without it.
        photosPermission: 'Vahini takes photos with the camera and does not read your library.',
      },
    ],
    ['expo-notifications', { icon: './assets/images/logo-mark-white.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
    [
      'expo-location',
      {
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        isIosBackgroundLocationEnabled: true,
        locationWhenInUsePermission: PERMISSION_TEXTS.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission:
          PERMISSION_TEXTS.NSLocationAlwaysAndWhenInUseUsageDescription,
        // Only iOS 10 and earlier read this text.
        locationAlwaysPermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey }],
  ],
});
