import { isRoutingNumber } from '@payday/rules';
import { accountTypeOf, type AccountType } from './entry';

export interface Correction {
  routing_number?: string;
  account_number?: string;
  name?: string;
  account_type?: AccountType;
}

type Span = [from: number, to: number];

/** Where each code keeps its values within the corrected data, counted from 1. */
const SPANS: Record<string, Partial<Record<keyof Correction, Span>> | undefined> = {
  C01: { account_number: [1, 17] },
  C02: { routing_number: [1, 9] },
  C03: { routing_number: [1, 9], account_number: [13, 29] },
  C04: { name: [1, 22] },
  C05: { account_type: [1, 2] },
  C06: { account_number: [1, 17], account_type: [21, 22] },
  C07: { routing_number: [1, 9], account_number: [10, 26], account_type: [27, 28] },
};

const READERS: Record<keyof Correction, (text: string) => string | null> = {
  routing_number: (text) => (isRoutingNumber(text) ? text : null),
  account_number: (text) => (/^[A-Za-z0-9-]{4,17}$/.test(text) ? text : null),
  name: (text) => text || null,
  account_type: accountTypeOf,
};

export const isKnownChange = (code: string): boolean => code in SPANS;

/** Null unless every value is sound and in its place: a guess could debit a stranger. */
export function readCorrection(code: string, data: string): Correction | null {
  const correction: Record<string, string> = {};
  const spans = Object.entries(SPANS[code] ?? {}) as [keyof Correction, Span][];
  let rest = data;
  for (const [name, [from, to]] of spans) {
    const value = READERS[name](data.slice(from - 1, to).trim());
    if (!value) return null;
    correction[name] = value;
    rest = rest.slice(0, from - 1).padEnd(to) + rest.slice(to);
  }
  return spans.length > 0 && rest.trim() === '' ? correction : null;
}
