import * as LocalAuthentication from 'expo-local-authentication';

export async function hasBiometrics(): Promise<boolean> {
  const level = await LocalAuthentication.getEnrolledLevelAsync().catch(() => undefined);
  return level === LocalAuthentication.SecurityLevel.BIOMETRIC_STRONG;
}

/** Asks for the owner's face or fingerprint. Any fault counts as a no. */
export async function confirmOwner(promptMessage: string, cancelLabel: string): Promise<boolean> {
  const result = await LocalAuthentication.authenticateAsync({
    promptMessage,
    cancelLabel,
    biometricsSecurityLevel: 'strong',
    // The way out is the account's password, not a phone passcode that the family may share.
    disableDeviceFallback: true,
    fallbackLabel: '',
  }).catch(() => undefined);
  return result?.success === true;
}
