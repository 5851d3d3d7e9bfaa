/** A phone app carries its own code. */
export const keepAppForOffline = (): void => undefined;
