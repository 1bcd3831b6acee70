import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { FullScreenModal } from '../../components/FullScreenModal';
import { useDevice } from '../../context/ServicesContext';
import type { LocalMedia } from '../../services/Device';
import type { Uploads } from './useUploads';

type MediaSourcePickerProps = {
  uploads: Uploads;
  allowsVideo: boolean;
  /** `openPicker` throws when nothing more can be added; buttons show that as a toast. */
  children(openPicker: () => void): ReactNode;
};

/** Offers the library or the camera, and adds the result to `uploads`. */
export function MediaSourcePicker({
  uploads,
  allowsVideo,
  children,
}: MediaSourcePickerProps): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const [step, setStep] = useState<'closed' | 'source' | 'camera'>('closed');
  const closePicker = (): void => setStep('closed');

  function openPicker(): void {
    uploads.assertCanAdd();
    setStep('source');
  }

  async function pickFromLibrary(): Promise<void> {
    uploads.addFiles(
      await device.pickMedia({ allowsVideo, maxCount: uploads.maxCount - uploads.items.length }),
    );
  }

  async function openCamera(): Promise<void> {
    await device.requestCameraPermission();
    setStep('camera');
  }

  async function addPhoto(takePhoto: () => Promise<LocalMedia>): Promise<void> {
    uploads.addFiles([await takePhoto().finally(closePicker)]);
  }

  return (
    <>
      {children(openPicker)}
      <ActionSheet
        title={t(allowsVideo ? 'media.addWithVideo' : 'media.add')}
        isVisible={step === 'source'}
        onClose={closePicker}
        actions={[
          { label: t('media.pick'), icon: Images, onPress: pickFromLibrary },
          { label: t('media.takePhoto'), icon: Camera, onPress: openCamera },
        ]}
      />
      {step === 'camera' && (
        <FullScreenModal title={t('media.takePhoto')} onClose={closePicker}>
          <device.PhotoCamera
            renderShutter={takePhoto => (
              <Button
                icon={Camera}
                label={t('media.takePhoto')}
                onPress={() => addPhoto(takePhoto)}
              />
            )}
          />
        </FullScreenModal>
      )}
    </>
  );
}
