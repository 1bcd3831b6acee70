import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { AppText } from './AppText';
import { ItemList } from './ItemList';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

type SearchListSheetProps<Item> = {
  title: string;
  search: { label: string; value: string; onChange(query: string): void };
  /** The items that match the search. */
  items: readonly Item[];
  renderItem(item: Item): ReactElement;
  emptyMessage: string;
  footer?: ReactNode;
  isVisible: boolean;
  onClose(): void;
  onHidden(): void;
};

/** A sheet with a search field and a virtualized list, for more items than `OptionSheet` suits. */
export function SearchListSheet<Item extends { id: string }>({
  search,
  items,
  renderItem,
  emptyMessage,
  ...sheetProps
}: SearchListSheetProps<Item>): ReactElement {
  const empty = (
    <AppText color="secondary" isCentered>
      {emptyMessage}
    </AppText>
  );
  return (
    <Sheet {...sheetProps} hasList>
      <View style={styles.search}>
        <SearchField {...search} />
      </View>
      <ItemList items={items} renderItem={renderItem} empty={empty} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: spacing.gutter } });
