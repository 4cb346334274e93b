const { version } = require('./package.json');

const {
  API_URL = 'http://localhost:3000',
  APP_ID = 'org.clubkiosk.app',
  BUGSNAG_API_KEY,
  KIOSK_HOME_APP,
} = process.env;

if (!/^https?:\/\/[^/\s]+\/?$/.test(API_URL)) {
  throw new Error('API_URL must be the address of your server, like https://kiosk.example.com');
}
const apiUrl = API_URL.replace(/\/$/, '');
const isPlainHttp = apiUrl.startsWith('http:');

module.exports = {
  name: 'Club Kiosk',
  slug: 'club-kiosk',
  version,
  platforms: ['ios', 'android', 'web'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    // Split View would put another app beside the kiosk.
    requireFullScreen: true,
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: isPlainHttp } },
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
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-localization', { supportedLocales: { ios: ['en', 'es', 'pt'] } }],
    ['expo-build-properties', { android: { usesCleartextTraffic: isPlainHttp } }],
    ['./plugins/withLockTask', { homeApp: KIOSK_HOME_APP === 'true' }],
    './plugins/withCleanPackageJson',
  ],
  extra: { apiUrl, bugsnag: { apiKey: BUGSNAG_API_KEY } },
};
