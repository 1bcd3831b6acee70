import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardGuard } from '../../components/form/DiscardGuard';
import { IconButton } from '../../components/IconButton';
import { SendBar } from '../../components/SendBar';
import { CHAT_LIMITS } from '../../domain/chat/conversation';
import { createId } from '../../domain/ids';
import { MediaSourcePicker } from '../../features/media/MediaSourcePicker';
import { UploadTiles } from '../../features/media/UploadField';
import { useUploads } from '../../features/media/useUploads';
import { useAppStore } from '../../store/hooks';
import { assertOnline } from '../../store/useCallOperation';
import type { OutgoingMessage } from './useOutbox';

type MessageComposerProps = { onSend(message: OutgoingMessage): void; hasFailedMessages: boolean };

export function MessageComposer({ onSend, hasFailedMessages }: MessageComposerProps): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const uploads = useUploads(CHAT_LIMITS.photosPerMessage);
  const [text, setText] = useState('');
  const hasContent = text.trim() !== '' || uploads.items.length > 0;

  function sendMessage(): void {
    assertOnline(store);
    onSend({ id: createId(), text: text.trim(), mediaIds: uploads.mediaIds });
    setText('');
    uploads.clearUploads();
  }

  return (
    <>
      <UploadTiles uploads={uploads} />
      <SendBar
        label={t('chat.messageField')}
        value={text}
        onChange={setText}
        canSend={hasContent && uploads.isReady}
        onSend={sendMessage}
        leading={
          <MediaSourcePicker uploads={uploads} allowsVideo={false}>
            {openPicker => (
              <IconButton
                icon={ImagePlus}
                color="primary"
                label={t('media.add')}
                onPress={openPicker}
              />
            )}
          </MediaSourcePicker>
        }
      />
      <DiscardGuard hasChanges={hasContent || hasFailedMessages} />
    </>
  );
}
