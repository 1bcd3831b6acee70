import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../constants/theme';
import type { MediaView } from '../../domain/media/media';
import { AppText } from '../AppText';
import { MediaTile } from './MediaTile';
import { MediaViewer } from './MediaViewer';

export const COLLAGE_ASPECT_RATIO = 1.4;
const SIDE_TILE_COUNT = 2;

/** One large tile and up to two small ones, the last with a count of the rest. Opens the viewer. */
export function MediaCollage({ media }: { media: MediaView[] }): ReactElement | null {
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const [first, ...others] = media;
  const hiddenCount = others.length - SIDE_TILE_COUNT;
  if (!first) {
    return null;
  }
  return (
    <View style={styles.collage}>
      <MediaTile media={first} index={0} onOpen={setOpenIndex} style={styles.mainTile} />
      {others.length > 0 && (
        <View style={styles.sideColumn}>
          {others.slice(0, SIDE_TILE_COUNT).map((item, index) => (
            <MediaTile
              key={item.id}
              media={item}
              index={index + 1}
              onOpen={setOpenIndex}
              style={styles.sideTile}
            >
              {hiddenCount > 0 && index === SIDE_TILE_COUNT - 1 && (
                <View style={styles.counter}>
                  <AppText variant="figure" color="white">
                    +{hiddenCount}
                  </AppText>
                </View>
              )}
            </MediaTile>
          ))}
        </View>
      )}
      <MediaViewer media={media} index={openIndex} onIndexChange={setOpenIndex} />
    </View>
  );
}

const styles = StyleSheet.create({
  collage: {
    flexDirection: 'row',
    gap: 3,
    aspectRatio: COLLAGE_ASPECT_RATIO,
    borderRadius: radii.md,
    overflow: 'hidden',
  },
  mainTile: { flex: 2 },
  sideColumn: { flex: 1, gap: 3 },
  sideTile: { flex: 1 },
  counter: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
});
