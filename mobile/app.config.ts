import type { ExpoConfig } from 'expo/config';
import { withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const APPLICATION_ID = 'app.leafmark.guide';
const BRAND_BACKGROUND = '#1B4D25';
const DESCRIPTION = 'Name UK trees from a photo, and keep a map of your finds.';

const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY;

const cameraPermission = 'Leafmark uses the camera to photograph part of a tree and name it.';

const config: ExpoConfig = {
  name: 'Leafmark',
  slug: 'leafmark',
  scheme: 'leafmark',
  description: DESCRIPTION,
  version: '2.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/brand/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    // By default the phone's backup holds the photos but not the Finds that refer to them.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: APPLICATION_ID,
    // Expo's template adds these. The system's photo and document pickers need no storage permission.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/brand/icon-foreground.png',
      backgroundColor: BRAND_BACKGROUND,
    },
  },
  experiments: { reactCompiler: true },
  web: {
    output: 'single',
    lang: 'en-GB',
    description: DESCRIPTION,
    favicon: './assets/brand/logo.png',
    themeColor: BRAND_BACKGROUND,
  },
  plugins: [
    // An app built with Xcode 27 crashes at launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-camera',
      {
        cameraPermission,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission,
        microphonePermission: false,
        photosPermission: 'Leafmark opens the photos that you choose, to name the trees in them.',
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Leafmark notes where you found each tree, to show it on your map.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // Never requested, but App Store validation requires a text because the module links Core Motion.
        motionUsagePermission: 'Leafmark doesn’t use your motion activity.',
      },
    ],
    // This plugin's Android backup rules would leave the Finds and photos behind on a move to a new phone.
    // Without them the token is backed up encrypted, and discarded on restore because its key is not.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      { image: './assets/brand/icon-foreground.png', imageWidth: 240, backgroundColor: BRAND_BACKGROUND },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
  ],
  extra: {
    // The Google map view crashes without a key, so the app must know whether the build has one.
    hasGoogleMapsKey: { android: Boolean(androidGoogleMapsApiKey), ios: Boolean(iosGoogleMapsApiKey) },
  },
};

/** Android caps AsyncStorage at 6 MB by default, which a large collection exceeds. */
const withStorageCapacity: ConfigPlugin = (baseConfig) =>
  withGradleProperties(baseConfig, (gradleConfig) => {
    const key = 'AsyncStorage_db_size_in_MB';
    const otherItems = gradleConfig.modResults.filter((item) => !('key' in item && item.key === key));
    return { ...gradleConfig, modResults: [...otherItems, { type: 'property', key, value: '200' }] };
  });

export default withStorageCapacity(config);
