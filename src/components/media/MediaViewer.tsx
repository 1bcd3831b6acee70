import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useDevice } from '../../context/ServicesContext';
import type { MediaView } from '../../domain/media/media';
import { FullScreenModal } from '../FullScreenModal';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { ZoomableView } from './ZoomableView';

type MediaViewerProps<Item> = {
  media: Item[];
  /** The open item, or null while the viewer is closed. */
  index: number | null;
  onIndexChange(index: number | null): void;
  renderActions?(item: Item): ReactNode;
};

export function MediaViewer<Item extends MediaView>({
  media,
  index,
  onIndexChange,
  renderActions,
}: MediaViewerProps<Item>): ReactElement | null {
  const { t } = useTranslation();
  const { CachedImage, VideoPlayer } = useDevice();
  const item = index === null ? undefined : media[index];
  if (index === null || !item) {
    return null;
  }
  const moveIndex = (step: number): void =>
    onIndexChange(media[index + step] ? index + step : index);

  return (
    <FullScreenModal
      title={`${index + 1}/${media.length}`}
      onClose={() => onIndexChange(null)}
      actions={renderActions?.(item)}
    >
      <ZoomableView key={item.id} onSwipe={moveIndex}>
        {item.kind === 'photo' ? (
          <CachedImage uri={item.url} fit="contain" />
        ) : (
          <VideoPlayer uri={item.url} />
        )}
      </ZoomableView>
      <Row style={styles.footer}>
        <IconButton
          icon={ChevronLeft}
          color="white"
          label={t('media.previous')}
          isDisabled={index === 0}
          onPress={() => moveIndex(-1)}
        />
        <IconButton
          icon={ChevronRight}
          color="white"
          label={t('media.next')}
          isDisabled={index === media.length - 1}
          onPress={() => moveIndex(1)}
        />
      </Row>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  footer: { justifyContent: 'space-between', padding: spacing.sm },
});
