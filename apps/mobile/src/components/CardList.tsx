import { FlashList } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../design';
import { Loaded } from './Loaded';
import { Stack } from './Stack';
import { usePullToRefresh } from './usePullToRefresh';

interface CardListProps<Item> {
  /** Where the items come from, for the loading and error states and pull to refresh. */
  query: UseQueryResult;
  items: Item[];
  card: (item: Item) => ReactElement;
  header?: ReactElement;
  empty: ReactElement;
}

/** A long list of cards, for a Screen with `scroll={false}`. Not for Home or Welcome: it is heavy. */
export function CardList<Item extends { key: string }>({
  query,
  items,
  card,
  header,
  empty,
}: CardListProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.key}
      renderItem={({ item, index }) => (
        <View style={(header || index > 0) && { paddingTop: space.md }}>{card(item)}</View>
      )}
      ListHeaderComponent={
        <Stack>
          {header}
          <Loaded query={query}>{() => items.length === 0 && empty}</Loaded>
        </Stack>
      }
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ padding: space.lg, paddingBottom: space.lg + insets.bottom }}
      {...usePullToRefresh(query.refetch)}
    />
  );
}
