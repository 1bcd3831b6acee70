import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { colors, spacing } from '../../constants/theme';
import type { AlbumItemView } from '../../domain/media/album';
import { useCallOperation } from '../../store/useCallOperation';

export function GuestCaption({ item }: { item: AlbumItemView }): ReactElement | null {
  return item.guestName ? (
    <AppText variant="caption" color="white" numberOfLines={1} style={styles.caption}>
      {item.guestName}
    </AppText>
  ) : null;
}

export function RemoveItemButton({
  albumId,
  mediaId,
}: {
  albumId: string;
  mediaId: string;
}): ReactElement {
  const { t } = useTranslation();
  const callOperation = useCallOperation();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <IconButton
        icon={Trash}
        color="white"
        label={t('albums.removeItem')}
        onPress={() => setIsAsking(true)}
      />
      <ConfirmSheet
        title={t('albums.removeItem')}
        message={t('albums.removeItemMessage')}
        confirmLabel={t('common.delete')}
        isVisible={isAsking}
        onClose={() => setIsAsking(false)}
        onConfirm={() => callOperation('album.removeItems', { albumId, mediaIds: [mediaId] })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  caption: { marginTop: 'auto', paddingHorizontal: spacing.xs, backgroundColor: colors.scrim },
});
