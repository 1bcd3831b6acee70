import { compact, uniq } from 'es-toolkit';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { translateError } from '../../i18n';
import { MediaSourcePicker } from './MediaSourcePicker';
import { UploadTile } from './UploadTile';
import type { Uploads } from './useUploads';

type UploadFieldProps = { uploads: Uploads; allowsVideo?: boolean; addLabel?: string };

/** The tiles of `uploads`, and a button that picks or takes more. */
export function UploadField({
  uploads,
  allowsVideo = false,
  addLabel,
}: UploadFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column>
      <UploadTiles uploads={uploads} />
      <MediaSourcePicker uploads={uploads} allowsVideo={allowsVideo}>
        {openPicker => (
          <Button
            variant="secondary"
            icon={ImagePlus}
            label={addLabel ?? t(allowsVideo ? 'media.addWithVideo' : 'media.add')}
            onPress={openPicker}
          />
        )}
      </MediaSourcePicker>
    </Column>
  );
}

export function UploadTiles({ uploads }: { uploads: Uploads }): ReactElement | null {
  const errorMessages = uniq(
    compact(uploads.items.map(({ error }) => error && translateError(error))),
  );
  if (uploads.items.length === 0) {
    return null;
  }
  return (
    <Column gap="sm">
      <Row isWrapping>
        {uploads.items.map((upload, index) => (
          <UploadTile
            key={upload.id}
            upload={upload}
            position={index + 1}
            onRetry={() => uploads.retryUpload(upload)}
            onRemove={() => uploads.removeUpload(upload)}
          />
        ))}
      </Row>
      {errorMessages.map(message => (
        <Notice key={message} tone="danger" message={message} />
      ))}
    </Column>
  );
}
