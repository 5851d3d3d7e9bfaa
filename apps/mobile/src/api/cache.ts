import type { EndpointName } from '@payday/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  dehydrate,
  hydrate,
  QueryClient,
  type DehydratedState,
  type InfiniteData,
  type Query,
  type QueryFilters,
} from '@tanstack/react-query';

const SAVED_CACHE = 'payday.cache';
/** Raise this when a saved reply changes shape, so that no build reads an older one's. */
const SHAPE = 1;

/** What can be read offline. Nothing else, and no write, ever reaches the disk. */
const SAVED_ROUTES: readonly unknown[] = [
  'GET /config',
  'GET /loan',
  'GET /payments',
  'GET /due-date-options',
  'GET /funding-methods',
  'GET /transactions',
  'GET /profile',
  'GET /vip',
  'GET /referrals',
  'GET /faq',
  'GET /blog',
  'GET /support-messages',
] satisfies EndpointName[];

/** Holds one sign-in's data at a time. A query's key is `[route, query?]`. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, staleTime: 5_000, gcTime: Infinity },
    // 'always' lets a write fail at once while offline, where the default would queue it.
    mutations: { retry: false, networkMode: 'always', gcTime: 0 },
  },
});

/** A long history is saved, and fetched again, as its first page alone. */
export function firstPageOnly<Data>(data: Data): Data {
  const { pages, pageParams } = (data ?? {}) as Partial<InfiniteData<unknown>>;
  return pages && pageParams && pages.length > 1
    ? ({ pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) } as Data)
    : data;
}

const isSaved = ({ queryKey, state }: Query): boolean =>
  state.data !== undefined && SAVED_ROUTES.includes(queryKey[0]);

const personal: QueryFilters = { predicate: ({ queryKey }) => queryKey[0] !== 'GET /config' };

const stampOf = (sessionId: string | null): string => `${SHAPE}:${sessionId ?? 'guest'}`;

/** Whose data the cache holds. Nothing is saved until that is known. */
let owner: string | undefined;

// The copy on disk is a convenience: when the disk fails, the app works on without it.
function save(): void {
  const { queries } = dehydrate(queryClient, {
    shouldDehydrateQuery: isSaved,
    serializeData: firstPageOnly,
  });
  // Saved data is worth showing whatever became of the last attempt to refresh it.
  const settled = { status: 'success', error: null, fetchFailureReason: null, fetchMeta: null };
  const saved = queries.map((query) => ({ ...query, state: { ...query.state, ...settled } }));
  AsyncStorage.setItem(SAVED_CACHE, JSON.stringify({ owner, queries: saved })).catch(
    () => undefined,
  );
}

queryClient.getQueryCache().subscribe((event) => {
  const answered = event.type === 'updated' && event.action.type === 'success';
  if (owner && answered && isSaved(event.query as Query)) save();
});

/** Loads what this sign-in saved. What another one saved is overwritten unread. */
export async function restoreCache(sessionId: string | null): Promise<void> {
  owner = stampOf(sessionId);
  try {
    const saved = JSON.parse((await AsyncStorage.getItem(SAVED_CACHE)) ?? '{}') as {
      owner?: string;
    } & DehydratedState;
    if (saved.owner === owner) hydrate(queryClient, saved);
    else save();
  } catch {
    save();
  }
  await queryClient.invalidateQueries({ ...personal, refetchType: 'none' });
}

/** Wipes the last customer's data from memory and disk, and hands the cache to the next sign-in. */
export function resetCache(sessionId: string | null): void {
  queryClient.removeQueries(personal);
  queryClient.getMutationCache().clear();
  owner = stampOf(sessionId);
  save();
}
