import type { ConfigContext } from 'expo/config';

/** Extend app.json with the operator's values, which come from environment variables. */
export default function createConfig({ config }: ConfigContext): ConfigContext['config'] {
  const bundleId = process.env.APP_BUNDLE_ID;
  const mapsApiKey = process.env.GOOGLE_MAPS_API_KEY;
  // Passkeys and the links in mail are bound to the server's host.
  const host = new URL(process.env.EXPO_PUBLIC_API_URL || 'https://localhost').hostname;

  return {
    ...config,
    ios: {
      ...config.ios,
      bundleIdentifier: bundleId ?? config.ios?.bundleIdentifier,
      associatedDomains: [`applinks:${host}`, `webcredentials:${host}`],
    },
    android: {
      ...config.android,
      package: bundleId ?? config.android?.package,
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: { scheme: 'https', host, pathPrefix: '/links/' },
        },
      ],
    },
    extra: { ...config.extra, hasGoogleMapsKey: Boolean(mapsApiKey) },
    plugins: [
      ...(config.plugins ?? []),
      [
        'react-native-maps',
        { iosGoogleMapsApiKey: mapsApiKey, androidGoogleMapsApiKey: mapsApiKey },
      ],
    ],
  };
}
