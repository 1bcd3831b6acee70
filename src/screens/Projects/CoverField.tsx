import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '../../components/form/FieldFrame';
import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/Layout';
import { PhotoCard } from '../../components/PhotoCard';
import { UploadField } from '../../features/media/UploadField';
import { useMediaViews } from '../../features/media/useMediaViews';
import type { Uploads } from '../../features/media/useUploads';

type CoverFieldProps = {
  /** The stored cover, which is shown until an upload replaces it. */
  storedMediaId: string | null;
  uploads: Uploads;
  onRemoveStored(): void;
};

export function CoverField({
  storedMediaId,
  uploads,
  onRemoveStored,
}: CoverFieldProps): ReactElement {
  const { t } = useTranslation();
  const [storedCover] = useMediaViews(storedMediaId ? [storedMediaId] : []);
  return (
    <FieldFrame label={t('project.cover')}>
      <Column>
        {storedMediaId !== null && uploads.items.length === 0 && (
          <PhotoCard imageUrl={storedCover?.url}>
            <IconButton
              variant="overlay"
              icon={Trash}
              label={t('project.removeCover')}
              onPress={onRemoveStored}
            />
          </PhotoCard>
        )}
        <UploadField uploads={uploads} addLabel={t('project.chooseCover')} />
      </Column>
    </FieldFrame>
  );
}
