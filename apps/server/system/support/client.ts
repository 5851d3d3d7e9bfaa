import { API_PREFIX } from '@payday/contract';
import { randomUUID } from 'node:crypto';
import type { Send } from '../../src/testing/client';

/** The API over a real connection. */
export function clientAt(url: string, token?: string): Send {
  return async (name, body, { id = '', query, key = randomUUID(), headers } = {}) => {
    const [method, path] = name.replace(':id', id).split(' ');
    const response = await fetch(`${url}${API_PREFIX}${path}?${new URLSearchParams(query)}`, {
      method,
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(30_000),
      headers: {
        'content-type': 'application/json',
        'idempotency-key': key,
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    return {
      status: response.status,
      body: JSON.parse((await response.text()) || 'null'),
      headers: Object.fromEntries(response.headers),
    };
  };
}

export interface Payer {
  token: string;
  card_id: string;
}

/** Pays by card today. Null where there was no answer. */
export function payAt(url: string, payer: Payer, amount_cents: number, key?: string) {
  const body = { amount_cents, funding_method_id: payer.card_id };
  return clientAt(url, payer.token)('POST /payments', body, { key }).catch(() => null);
}

/** A loan that takes any number of small payments. */
export const LARGE_LOAN = { principal_cents: 10_000_000, fee_cents: 0, min_due_cents: 1 };
