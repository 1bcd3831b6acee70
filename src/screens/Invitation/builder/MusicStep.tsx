import Music from 'lucide-react-native/icons/music';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { useZodForm } from '../../../components/form/useZodForm';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { ProgressBar } from '../../../components/ProgressBar';
import { showErrorToast } from '../../../components/toasts';
import { useDevice } from '../../../context/ServicesContext';
import { AppError } from '../../../domain/errors';
import { MEDIA_LIMITS } from '../../../domain/media/media';
import { emptySchema } from '../../../domain/schemas';
import { translateError } from '../../../i18n';
import { StepForm } from './StepForm';
import type { StepProps } from './useBuilder';
import { useSlotUploads } from './useSlotUploads';

const MAX_MEGABYTES = MEDIA_LIMITS.maxBytes.audio / 1024 / 1024;

export function MusicStep({ builder }: StepProps): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const form = useZodForm(emptySchema, {});
  const music = useSlotUploads(builder, 'music');
  const [track] = music.items;

  async function pickMusic(): Promise<void> {
    music.assertCanAdd();
    const file = await device.pickDocument('audio');
    if (file) {
      music.addFiles([{ ...file, kind: 'audio', width: 0, height: 0, durationSeconds: 0 }]);
    }
  }

  return (
    <StepForm builder={builder} form={form} uploads={{ music }}>
      {track ? (
        <Card>
          <Row gap="md">
            <PlayButton url={track.previewUrl} />
            <Column isFlexible>
              <AppText variant="strong" numberOfLines={2}>
                {track.file?.fileName ?? t('builder.chosenMusic')}
              </AppText>
            </Column>
            <IconButton
              icon={X}
              label={t('builder.removeMusic')}
              onPress={() => music.removeUpload(track)}
            />
          </Row>
          {track.status === 'uploading' && (
            <ProgressBar label={t('media.uploading', { position: 1 })} fraction={track.progress} />
          )}
          {track.error && (
            <Notice
              tone="danger"
              message={translateError(track.error)}
              action={{ label: t('common.retry'), onPress: () => music.retryUpload(track) }}
            />
          )}
        </Card>
      ) : (
        <EmptyState
          icon={Music}
          title={t('builder.musicTitle')}
          message={t('builder.musicHint', { megabytes: MAX_MEGABYTES })}
        >
          <Button variant="secondary" label={t('builder.chooseMusic')} onPress={pickMusic} />
        </EmptyState>
      )}
    </StepForm>
  );
}

/** Playback stops when the button unmounts. */
function PlayButton({ url }: { url: string }): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const [isPlaying, setIsPlaying] = useState(false);

  useEffect(() => {
    if (!isPlaying) {
      return undefined;
    }
    const playback = device
      .playAudio(url, () => setIsPlaying(false))
      .catch(() => {
        setIsPlaying(false);
        showErrorToast(new AppError('unsupportedMedia'));
      });
    return () => {
      void playback.then(stopPlayback => stopPlayback?.());
    };
  }, [device, url, isPlaying]);

  return (
    <IconButton
      variant="filled"
      icon={isPlaying ? Square : Play}
      label={t(isPlaying ? 'builder.stopMusic' : 'builder.playMusic')}
      onPress={() => setIsPlaying(!isPlaying)}
    />
  );
}
