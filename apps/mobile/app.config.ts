import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Mitthu',
  slug: 'mitthu',
  scheme: 'mitthu',
  version: '0.1.0',
  userInterfaceStyle: 'light',
  ios: { bundleIdentifier: 'app.mitthu.study', supportsTablet: true },
  android: { package: 'app.mitthu.study' },
  web: { output: 'single' },
  experiments: { baseUrl: process.env.WEB_BASE_PATH },
  extra: { serverUrl: process.env.SERVER_URL, serverPort: process.env.PORT },
};

export default config;
