/** `m***@example.com`. The length of what is hidden does not show. */
export const maskEmail = (email: string): string => email.replace(/^(?:(.)[^@]+|.)@/, '$1***@');
