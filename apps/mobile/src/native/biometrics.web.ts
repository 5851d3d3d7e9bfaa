export const hasBiometrics = async (): Promise<boolean> => false;

export const confirmOwner: (prompt: string, cancelLabel: string) => Promise<boolean> = async () =>
  false;
