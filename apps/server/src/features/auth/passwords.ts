import { hash, verify } from '@node-rs/argon2';
import { newToken } from '../../security/tokens';

// The library's defaults are Argon2id at OWASP's minimum: 19 MiB, two passes.
// Keyboards differ in how they write an accented letter, so passwords are normalised.
export const hashPassword = (password: string): Promise<string> => hash(password.normalize());

export const passwordMatches = (stored: string, password: string): Promise<boolean> =>
  verify(stored, password.normalize());

let unknowable: Promise<string> | undefined;

/** The hash of a password that no one knows. It takes as long to check as any other. */
export const unknowableHash = (): Promise<string> => (unknowable ??= hashPassword(newToken()));
