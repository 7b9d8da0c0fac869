import type { ConfigContext } from 'expo/config';

/** A development build reads `extra` from this project, and not from its own configuration. */
export default function createConfig({ config }: ConfigContext): ConfigContext['config'] {
  return { ...config, extra: { hasGoogleMapsKey: Boolean(process.env.GOOGLE_MAPS_API_KEY) } };
}
