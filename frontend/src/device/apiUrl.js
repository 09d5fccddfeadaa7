import Constants from 'expo-constants';

const SERVER_PORT = 8000;

/** Returns EXPO_PUBLIC_API_URL or, without it, the server on the computer that serves the bundle. */
export function resolveApiUrl() {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) {
    return configuredUrl.replace(/\/+$/, '');
  }
  const bundlerHost = Constants.expoConfig?.hostUri;
  if (!bundlerHost) {
    throw new Error('EXPO_PUBLIC_API_URL is required when Metro does not serve the bundle');
  }
  return `http://${bundlerHost.replace(/:\d+$/, '')}:${SERVER_PORT}`;
}
