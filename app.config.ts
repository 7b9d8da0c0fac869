import type { ConfigContext } from 'expo/config';

/** Extend app.json with the operator's values, which come from environment variables. */
export default function createConfig({ config }: ConfigContext): ConfigContext['config'] {
  const bundleId = process.env.APP_BUNDLE_ID;
  const mapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

  return {
    ...config,
    ios: { ...config.ios, bundleIdentifier: bundleId ?? config.ios?.bundleIdentifier },
    android: {
      ...config.android,
      package: bundleId ?? config.android?.package,
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    },
    plugins: [
      ...(config.plugins ?? []),
      [
        'react-native-maps',
        { iosGoogleMapsApiKey: mapsApiKey, androidGoogleMapsApiKey: mapsApiKey },
      ],
    ],
  };
}
