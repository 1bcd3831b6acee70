import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii } from '../../constants/theme';
import type { MediaView } from '../../domain/media/media';
import type { Loadable, PagedLoadable } from '../../types/Loadable';
import { LoadableList } from '../LoadableList';
import { MediaTile } from './MediaTile';
import { MediaViewer } from './MediaViewer';

type MediaGridProps<Item> = {
  loadable: Loadable<Item[]> | PagedLoadable<Item>;
  header?: ReactNode;
  empty: ReactElement;
  /** Drawn over an item's tile. */
  renderOverlay?(item: Item): ReactNode;
  /** Shown in the viewer's header for the open item. */
  renderActions?(item: Item): ReactNode;
};

/** A screen's scrolling body: a virtualized 3-column grid that opens the full-screen viewer. */
export function MediaGrid<Item extends MediaView>({
  renderOverlay,
  renderActions,
  ...listProps
}: MediaGridProps<Item>): ReactElement {
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  return (
    <>
      <LoadableList
        {...listProps}
        numColumns={3}
        renderItem={(item, index) => (
          <MediaTile media={item} index={index} onOpen={setOpenIndex} style={styles.tile}>
            {renderOverlay?.(item)}
          </MediaTile>
        )}
      />
      <MediaViewer
        media={listProps.loadable.data ?? []}
        index={openIndex}
        onIndexChange={setOpenIndex}
        renderActions={renderActions}
      />
    </>
  );
}

const styles = StyleSheet.create({
  tile: { aspectRatio: 1, margin: 2, borderRadius: radii.sm, overflow: 'hidden' },
});
