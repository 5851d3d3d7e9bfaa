import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

/**
 * Keeps the account out of the app switcher's picture. Android takes that picture before the app
 * hears that it has left, so only its secure flag helps there, which also blocks screenshots.
 */
export function hideFromAppSwitcher(): void {
  const hidden =
    Platform.OS === 'ios'
      ? ScreenCapture.enableAppSwitcherProtectionAsync(1)
      : ScreenCapture.preventScreenCaptureAsync();
  hidden.catch(() => undefined);
}
