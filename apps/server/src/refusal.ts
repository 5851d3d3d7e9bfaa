import type { ErrorCode, Values } from '@payday/contract';
import type { CatalogKey } from '@payday/locales';

export interface RefusalDetails {
  /** For the placeholders of the code's message. */
  values?: Values;
  fields?: Record<string, CatalogKey>;
  retryAfterSeconds?: number;
  /** Sent beside `error`. */
  extra?: object;
}

/** An expected "no". It is worded at the edge, in the reader's language. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details: RefusalDetails = {},
  ) {
    super(code);
  }
}

export function found<T>(row: T | null | undefined): T {
  if (row === null || row === undefined) throw new Refusal('not_found');
  return row;
}
