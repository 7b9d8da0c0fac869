import type { ConfigContext } from 'expo/config';

/** Extend app.json with the operator's values, which come from environment variables. */
export default function createConfig({ config }: ConfigContext): ConfigContext['config'] {
  const { APP_BUNDLE_ID, GOOGLE_MAPS_API_KEY, GOOGLE_SERVICES_FILE } = process.env;

  return {
    ...config,
    ios: { ...config.ios, bundleIdentifier: APP_BUNDLE_ID ?? config.ios?.bundleIdentifier },
    android: {
      ...config.android,
      package: APP_BUNDLE_ID ?? config.android?.package,
      googleServicesFile: GOOGLE_SERVICES_FILE,
    },
    plugins: [
      ...(config.plugins ?? []),
      [
        'react-native-maps',
        { iosGoogleMapsApiKey: GOOGLE_MAPS_API_KEY, androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY },
      ],
    ],
  };
}
