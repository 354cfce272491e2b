import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Query } from '@/api/hooks';
import { height, space } from '@/constants/layout';

import { Loaded } from './loaded';

interface Props<Item> {
  query: Query<Item[]> & { loadMore?: () => void };
  renderItem: (item: Item, index: number) => ReactElement;
  empty?: ReactElement;
  /** Scrolls away with the list. */
  header?: ReactNode;
  footer?: ReactElement;
  /** Such as the search. When it changes, the list goes back to its top. */
  topOn?: string;
  /** The row that the list opens at. Part of the one before stays in sight, to show that there is more above. */
  opensAt?: number;
}

/** A list of any length. It scrolls by itself, so put it in a `fixed` screen or sheet. Rows are recycled: keep no state in them. */
export function CardList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
  footer,
  topOn,
  opensAt,
}: Props<Item>): ReactElement {
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => list.current?.scrollToTop({ animated: false }), [topOn]);

  // On a small phone, the failed and offline states can be taller than the space that the list has.
  if (query.data === undefined) {
    return (
      <ScrollView
        contentContainerStyle={styles.emptyContent}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
      >
        <Loaded query={query}>{() => null}</Loaded>
      </ScrollView>
    );
  }

  return (
    <Loaded query={query}>
      {(items) => (
        <FlashList
          ref={list}
          data={items}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => <View style={styles.item}>{renderItem(item, index)}</View>}
          ListHeaderComponent={header ? <View style={styles.item}>{header}</View> : undefined}
          ListEmptyComponent={empty}
          // Without a focusable row, the keyboard could not scroll it.
          tabIndex={items.length === 0 ? 0 : undefined}
          contentContainerStyle={items.length === 0 ? styles.emptyContent : undefined}
          ListFooterComponent={<View style={styles.clearOfButton}>{footer}</View>}
          onLoad={() => opensAt && void list.current?.scrollToIndex({ index: opensAt, viewOffset: -height.mainButton })}
          onEndReached={query.loadMore}
          onEndReachedThreshold={2}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
        />
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  item: { gap: space.md, paddingBottom: space.md },
  emptyContent: { flexGrow: 1 },
  clearOfButton: { paddingBottom: height.mainButton + space.xl },
});
