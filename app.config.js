const { version } = require('./package.json');

const { APP_SCHEME } = require('./domain/pairing.js');
const { readServerUrl } = require('./domain/serverUrl.js');

const { API_URL, APP_ID = 'org.clubkiosk.app', BUGSNAG_API_KEY, KIOSK_HOME_APP } = process.env;

const apiUrl = API_URL && readServerUrl(API_URL).url;
if (API_URL && !apiUrl) {
  throw new Error(
    'API_URL must be an HTTPS address like https://kiosk.example.com, or a local one like http://192.168.1.20:3000',
  );
}

module.exports = {
  name: 'Club Kiosk',
  slug: 'club-kiosk',
  version,
  scheme: APP_SCHEME,
  platforms: ['ios', 'android', 'web'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    // Split View would put another app beside the kiosk.
    requireFullScreen: true,
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: "The kiosk talks to the club's own server.",
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/images/leaf.png', backgroundColor: '#0A4149' },
    // A restored copy would carry one tablet's outbox to another.
    allowBackup: false,
    // Asked for by libraries or by Expo's template, for features that this app does not use.
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', lang: 'en' },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/images/leaf.png',
        imageWidth: 240,
        backgroundColor: '#0A4149',
        dark: { image: './assets/images/leaf.png', backgroundColor: '#0A0C0D' },
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    // The system's photo picker needs no permission.
    [
      'expo-image-picker',
      { photosPermission: false, cameraPermission: false, microphonePermission: false },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-localization', { supportedLocales: { ios: ['en', 'es', 'pt'] } }],
    [
      'expo-build-properties',
      {
        // Android cannot allow plain HTTP by range of addresses, so the app itself keeps it to local ones.
        android: { usesCleartextTraffic: true },
        // An app that is built with the iOS 27 SDK does not launch without this.
        ios: { enableSceneSupport: true },
      },
    ],
    ['./plugins/withLockTask', { homeApp: KIOSK_HOME_APP === 'true' }],
    './plugins/withCleanPackageJson',
  ],
  extra: { apiUrl, bugsnag: { apiKey: BUGSNAG_API_KEY } },
};
