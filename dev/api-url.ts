const API_PORT = 8000;

/** Return EXPO_PUBLIC_API_URL if it is set, or else the development API on `hostname`. */
export function getDevelopmentApiUrl(hostname: string): string {
  return process.env.EXPO_PUBLIC_API_URL || `http://${hostname}:${API_PORT}`;
}
