import { forgetLock, openLock } from '../state/lock';
import { closeSession, openSession } from '../state/session';
import { request } from './client';

/** Starts a sign-in with the token that the server gave. The navigation then moves to Home. */
export async function signIn(token: string): Promise<void> {
  // The last customer's consent to biometrics is not this one's.
  await forgetLock();
  await openLock();
  await openSession(token);
}

/** Ends the sign-in on this phone at once, and on the server if that can be reached. */
export function signOut(): Promise<void> {
  request('POST /auth/signout').catch(() => undefined);
  return closeSession({ expired: false });
}
