import type { Reply, Sent } from '@payday/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLanguage } from '../state/language';
import { useRead } from './queries';

const FRESH_MS = 5 * 60_000;

/** The FAQ or the blog in the reader's language. Both are fetched, so that a switch works offline. */
export function useContent<N extends 'GET /faq' | 'GET /blog'>(name: N): UseQueryResult<Reply<N>> {
  const en = useRead(name, { query: { lang: 'en' } as Sent<N, 'query'>, staleTime: FRESH_MS });
  const es = useRead(name, { query: { lang: 'es' } as Sent<N, 'query'>, staleTime: FRESH_MS });
  return { en, es }[useLanguage()];
}
