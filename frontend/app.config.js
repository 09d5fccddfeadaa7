const { withAndroidManifest } = require('expo/config-plugins');

const APPLICATION_ID = 'com.vahini.app';
const BRAND_COLOR = '#6B1D52';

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
        cameraPermission: 'Vahini uses the camera to photograph a driver’s documents and selfie.',
        microphonePermission: false,
        photosPermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/splash-icon.png', color: BRAND_COLOR }],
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
        locationWhenInUsePermission: 'Vahini uses your location to set your pickup point.',
        locationAlwaysAndWhenInUsePermission:
          'While you are online as a driver, Vahini uses your location to send you nearby requests and to show your passenger where you are.',
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey }],
  ],
});
