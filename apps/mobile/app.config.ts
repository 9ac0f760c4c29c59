import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.mitthu.study';
const SKY = '#7FD4E8';
const MASCOT = './assets/mascot.png';

const plugins: ExpoConfig['plugins'] = [
  'expo-secure-store',
  ['expo-splash-screen', { image: MASCOT, imageWidth: 280, backgroundColor: SKY }],
  [
    'expo-image-picker',
    {
      cameraPermission: 'Mitthu uses the camera to photograph a written answer.',
      photosPermission: 'Mitthu opens your photos to attach a written answer.',
      microphonePermission: false,
    },
  ],
];

if (process.env.GOOGLE_IOS_CLIENT_ID) {
  const iosUrlScheme = process.env.GOOGLE_IOS_CLIENT_ID.split('.').reverse().join('.');
  plugins.push(['@react-native-google-signin/google-signin', { iosUrlScheme }]);
}

const config: ExpoConfig = {
  name: 'Mitthu',
  slug: 'mitthu',
  scheme: 'mitthu',
  version: '0.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'light',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: MASCOT, backgroundColor: SKY },
    // A child's work is on the server, and has no place in a third party's backup.
    allowBackup: false,
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins,
  experiments: { baseUrl: process.env.WEB_BASE_PATH },
  extra: { serverUrl: process.env.SERVER_URL, serverPort: process.env.PORT },
};

export default config;
