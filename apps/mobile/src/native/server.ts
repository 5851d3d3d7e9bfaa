import Constants from 'expo-constants';

function findServer(): string {
  // In development the API runs on the computer that serves the bundle.
  const devHost = __DEV__ ? Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') : undefined;
  if (devHost) return `http://${devHost}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`;

  const address: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof address !== 'string' || !address.startsWith('https://')) {
    throw new Error('brand.json must give an https:// apiUrl.');
  }
  return address.replace(/\/+$/, '');
}

/** The backend's address, with no slash at the end: the only host that the app calls. */
export const serverUrl = findServer();
