import { createHash, randomBytes, randomInt } from 'node:crypto';

export const newToken = (): string => randomBytes(32).toString('base64url');

/** A token has 256 random bits, so a fast hash is enough to store it by. */
export const hashToken = (token: string): string =>
  createHash('sha256').update(token).digest('base64url');

// No 0, 1, I, L or O: these codes are read over the phone.
const READABLE = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export function readableCode(length: number): string {
  return Array.from({ length }, () => READABLE[randomInt(READABLE.length)]).join('');
}
