import type { AppStateStatus } from 'react-native';

function fresh() {
  return {
    /** The Keychain or Keystore. */
    keychain: new Map<string, string>(),
    /** Keys whose reading and writing throws. */
    brokenKeys: [] as string[],
    languageTag: 'en-US',
    online: true,
    pickedDate: new Date(0),
    biometrics: 'none' as 'none' | 'recognises' | 'refuses',
    onNetwork: new Set<(state: { isConnected: boolean }) => void>(),
    onAppState: new Set<(status: AppStateStatus) => void>(),
  };
}

/** The phone that the app runs on in tests: what its native modules hold and answer. */
export const device = fresh();

export function resetDevice(): void {
  Object.assign(device, fresh());
}
