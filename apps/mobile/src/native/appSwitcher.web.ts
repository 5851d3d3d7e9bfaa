/** A browser offers no such switch; the lock's cover is all there is. */
export const hideFromAppSwitcher = (): void => undefined;
