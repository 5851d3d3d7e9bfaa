import type { Reply, Transaction, TransactionType } from '@payday/contract';
import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { queryClient } from '../../api/cache';
import { request } from '../../api/client';

export type HistoryFilter = TransactionType | 'all';

const ROUTE = 'GET /transactions';
type Pages = InfiniteData<Reply<typeof ROUTE>>;

const rowsOf = (data: Pages | undefined): Transaction[] =>
  data?.pages.flatMap((page) => page.transactions) ?? [];

// Refetching asks for every loaded page again, which a long scroll makes dear.
const isShort = (query: { state: { data?: Pages } }): boolean =>
  (query.state.data?.pages.length ?? 0) <= 2;

export function useHistory(
  filter: HistoryFilter,
  enabled = true,
): UseInfiniteQueryResult<Transaction[]> {
  const type = filter === 'all' ? undefined : filter;
  return useInfiniteQuery({
    queryKey: [ROUTE, filter],
    queryFn: ({ pageParam }) => request(ROUTE, { query: { type, cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next_cursor,
    select: rowsOf,
    refetchOnWindowFocus: isShort,
    refetchOnReconnect: isShort,
    enabled,
  });
}

/** A row from whichever list has loaded it. Rows never change, so any copy will do. */
export function loadedTransaction(id: string | undefined): Transaction | undefined {
  return queryClient
    .getQueriesData<Pages>({ queryKey: [ROUTE] })
    .flatMap(([, data]) => rowsOf(data))
    .find((row) => row.id === id);
}
