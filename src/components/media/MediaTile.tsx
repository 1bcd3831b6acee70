import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import type { MediaView } from '../../domain/media/media';
import { Touchable } from '../Touchable';
import { MediaThumbnail } from './MediaThumbnail';

type MediaTileProps = PropsWithChildren<{
  media: MediaView;
  index: number;
  onOpen(index: number): void;
  style: StyleProp<ViewStyle>;
}>;

/** A thumbnail that opens a `MediaViewer` at `index`. Children are drawn over it. */
export function MediaTile({ media, index, onOpen, style, children }: MediaTileProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t(media.kind === 'video' ? 'media.openVideo' : 'media.openPhoto', {
        position: index + 1,
      })}
      onPress={() => onOpen(index)}
      style={style}
    >
      <MediaThumbnail media={media} />
      {children}
    </Touchable>
  );
}
