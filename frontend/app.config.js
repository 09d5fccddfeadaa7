const { withAndroidManifest } = require('expo/config-plugins');

const APPLICATION_ID = 'com.vahini.app';
const BRAND_COLOR = '#6B1D52';

const PERMISSION_TEXTS = require('./assets/locales/en.json').ios;
const { version } = require('./package.json');

const WRITE_STORAGE_PERMISSION = 'android.permission.WRITE_EXTERNAL_STORAGE';
const UPI_APP_SCHEMES = ['gpay', 'phonepe', 'paytmmp', 'bhim', 'credpay'];

// The union of the libraries' manifests, which Apple does not read from statically linked pods.
const ACCESSED_API_REASONS = {
  DiskSpace: ['85F4.1', 'E174.1'],
  FileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};
const LINKED_DATA_TYPES = [
  'Contacts',
  'CustomerSupport',
  'EmailsOrTextMessages',
  'Name',
  'OtherDataTypes',
  'OtherUserContent',
  'PhoneNumber',
  'PhotosorVideos',
  'PhysicalAddress',
  'PreciseLocation',
  'PurchaseHistory',
  'UserID',
];

// Expo sets NODE_ENV to production when it builds a release bundle.
const isReleaseBuild = process.env.NODE_ENV === 'production';
if (isReleaseBuild && !/^https:\/\/[^\s/]\S*$/.test(process.env.EXPO_PUBLIC_API_URL ?? '')) {
  throw new Error('A release build requires EXPO_PUBLIC_API_URL with the https scheme');
}

const buildNumber = process.env.BUILD_NUMBER || '1';
if (!/^[1-9]\d*$/.test(buildNumber)) {
  throw new Error(`BUILD_NUMBER=${buildNumber} is not a positive integer`);
}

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

// expo-image-picker refuses to open the camera without this permission up to Android 9 (API 28).
function withLegacyCameraStorage(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    const otherPermissions = manifest['uses-permission'].filter(
      (permission) => permission.$['android:name'] !== WRITE_STORAGE_PERMISSION,
    );
    const attributes = {
      'android:name': WRITE_STORAGE_PERMISSION,
      'android:maxSdkVersion': '28',
      'tools:replace': 'android:maxSdkVersion',
    };
    manifest['uses-permission'] = [...otherPermissions, { $: attributes }];
    return manifestConfig;
  });
}

function describeCollectedData(type, { isLinked }) {
  return {
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: isLinked,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  };
}

const privacyManifests = {
  NSPrivacyTracking: false,
  NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
  NSPrivacyCollectedDataTypes: [
    ...LINKED_DATA_TYPES.map((type) => describeCollectedData(type, { isLinked: true })),
    describeCollectedData('CrashData', { isLinked: false }),
  ],
};

const appConfig = {
  name: 'Vahini',
  slug: 'vahini',
  scheme: 'vahini',
  version,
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
    buildNumber,
    privacyManifests,
    infoPlist: { LSApplicationQueriesSchemes: UPI_APP_SCHEMES },
    // An offer expires within seconds, so its notification must pass through a Focus mode.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: Number(buildNumber),
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    allowBackup: false,
    // expo-task-manager schedules persisted jobs, which Android refuses without this permission.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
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
        // Never shown, but the App Store refuses a build that links Core Motion without it.
        motionUsagePermission: 'Vahini does not read your motion or fitness activity.',
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey }],
  ],
};

module.exports = withLegacyCameraStorage(withRequiredMapsApiKey(appConfig));
