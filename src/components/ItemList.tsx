import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../constants/theme';
import { Column } from './Layout';

export type ItemListProps<Item> = Omit<FlashListProps<Item>, 'data' | 'renderItem'> & {
  items: readonly Item[];
  /** Rows are recycled, so their own state must be reset with `useRecyclingState`. */
  renderItem(item: Item, index: number): ReactElement;
  /** Scrolls with the list. */
  header?: ReactNode;
  empty: ReactElement | null;
  /** Puts a gap between items, for cards. */
  hasGaps?: boolean;
  /** About how many rows fit. FlashList draws that many at a time, with a layout pass after each batch. */
  visibleRowCount?: number;
  ref?: Ref<FlashListRef<Item>>;
};

// By default FlashList keeps the visible rows still, which hides an item that is added at the top.
const SCROLL_ANCHORING = { disabled: true };

/** A virtualized list with the screen's gutter. */
export function ItemList<Item extends { id: string }>({
  items,
  renderItem,
  header,
  empty,
  hasGaps,
  visibleRowCount = hasGaps ? 3 : 8,
  ...listProps
}: ItemListProps<Item>): ReactElement {
  return (
    <FlashList
      data={items}
      keyExtractor={getItemId}
      renderItem={({ item, index }) => renderItem(item, index)}
      ListHeaderComponent={header ? <Column style={styles.header}>{header}</Column> : null}
      ListEmptyComponent={empty}
      ItemSeparatorComponent={hasGaps ? ItemGap : undefined}
      overrideProps={{ initialDrawBatchSize: visibleRowCount }}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

function getItemId(item: { id: string }): string {
  return item.id;
}

function ItemGap(): ReactElement {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: sizes.floatingButtonClearance,
  },
  header: { paddingBottom: spacing.md },
  gap: { height: spacing.md },
});
