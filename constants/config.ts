import Constants from 'expo-constants';

const DEVELOPMENT_API_PORT = 8000;

/**
 * The server's address: EXPO_PUBLIC_API_URL, or else port 8000 of `bundlerHost`, the computer that
 * serves the bundle to a development build.
 */
export function getApiUrl(bundlerHost = Constants.expoConfig?.hostUri): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) return configuredUrl.replace(/\/$/, '');
  if (!bundlerHost) throw new Error('EXPO_PUBLIC_API_URL is not set; a release build requires it');
  return `http://${bundlerHost.replace(/:\d+$/, '')}:${DEVELOPMENT_API_PORT}`;
}
