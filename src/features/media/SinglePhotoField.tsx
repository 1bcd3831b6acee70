import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { FieldFrame } from '../../components/form/FieldFrame';
import type { MediaView } from '../../domain/media/media';
import { UploadField, UploadTiles } from './UploadField';
import { useUploads, type Uploads } from './useUploads';

export type SinglePhoto = Uploads & { mediaId: string | null; isChanged: boolean };

/** The state of a form's one optional photo, such as an avatar or a cover. */
export function useSinglePhoto(initialPhoto: MediaView | null): SinglePhoto {
  const uploads = useUploads(1, compact([initialPhoto]));
  return {
    ...uploads,
    mediaId: uploads.mediaIds[0] ?? null,
    isChanged: uploads.items[0]?.id !== initialPhoto?.id,
  };
}

type SinglePhotoFieldProps = { label: string; addLabel: string; photo: SinglePhoto };

export function SinglePhotoField({ label, addLabel, photo }: SinglePhotoFieldProps): ReactElement {
  return (
    <FieldFrame label={label}>
      {photo.items.length > 0 ? (
        <UploadTiles uploads={photo} />
      ) : (
        <UploadField uploads={photo} addLabel={addLabel} />
      )}
    </FieldFrame>
  );
}
