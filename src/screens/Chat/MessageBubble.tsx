import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { COLLAGE_ASPECT_RATIO, MediaCollage } from '../../components/media/MediaCollage';
import { colors, radii, spacing } from '../../constants/theme';
import { useSession } from '../../context/SessionContext';
import type { ChatMessage } from '../../domain/chat/conversation';
import { MINUTE_MS, toVietnamDate } from '../../domain/dates';
import { useMediaViews } from '../../features/media/useMediaViews';
import { translateError } from '../../i18n';
import { formatDate, formatTime } from '../../i18n/formatting';
import type { Outbox, OutgoingMessage } from './useOutbox';

/** The time is shown above a message that follows a pause of this length. */
const TIME_LABEL_GAP_MS = 15 * MINUTE_MS;

type PositionProps = { previous: ChatMessage | undefined; showsSender: boolean };
type MessageBubbleProps = PositionProps & {
  message: ChatMessage | OutgoingMessage;
  outbox: Outbox;
};

export function MessageBubble({
  message,
  previous,
  showsSender,
  outbox,
}: MessageBubbleProps): ReactElement {
  const { userId } = useSession();
  const isStored = 'sequence' in message;
  const isOwn = !isStored || message.senderId === userId;
  const mediaIds = isStored ? message.media.map(({ id }) => id) : message.mediaIds;

  return (
    <Column gap="xs" style={[styles.message, isOwn && styles.ownMessage]}>
      {isStored && (
        <MessageLabels message={message} previous={previous} showsSender={showsSender && !isOwn} />
      )}
      {mediaIds.length > 0 && <MessagePhotos mediaIds={mediaIds} />}
      {message.text ? (
        <View style={[styles.bubble, isOwn && styles.ownBubble]}>
          <AppText selectable color={isOwn ? 'white' : 'ink'}>
            {message.text}
          </AppText>
        </View>
      ) : null}
      {!isStored && <SendStatus message={message} outbox={outbox} />}
    </Column>
  );
}

function MessageLabels({
  message: { senderId, senderName, sentAt },
  previous,
  showsSender,
}: PositionProps & { message: ChatMessage }): ReactElement {
  const followsPause = !previous || sentAt - previous.sentAt > TIME_LABEL_GAP_MS;
  return (
    <>
      {followsPause && (
        <AppText variant="caption" color="secondary" style={styles.time}>
          {formatTime(sentAt)} · {formatDate(toVietnamDate(sentAt))}
        </AppText>
      )}
      {showsSender && (followsPause || previous.senderId !== senderId) && (
        <AppText variant="caption" color="secondary">
          {senderName}
        </AppText>
      )}
    </>
  );
}

function MessagePhotos({ mediaIds }: { mediaIds: string[] }): ReactElement {
  return (
    <View style={styles.photos}>
      <MediaCollage media={useMediaViews(mediaIds)} />
    </View>
  );
}

function SendStatus({
  message,
  outbox,
}: {
  message: OutgoingMessage;
  outbox: Outbox;
}): ReactElement {
  const { t } = useTranslation();
  if (!message.error) {
    return (
      <AppText variant="caption" color="secondary">
        {t('chat.sending')}
      </AppText>
    );
  }
  return (
    <>
      <AppText role="alert" variant="caption" color="danger">
        {translateError(message.error)}
      </AppText>
      <Row>
        <Button
          variant="neutral"
          isCompact
          label={t('common.delete')}
          onPress={() => outbox.discardMessage(message.id)}
        />
        <Button
          variant="secondary"
          isCompact
          label={t('chat.resend')}
          onPress={() => outbox.sendMessage(message)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'flex-start', paddingTop: spacing.sm },
  ownMessage: { alignItems: 'flex-end' },
  time: { alignSelf: 'center', paddingVertical: spacing.xs },
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: radii.lg,
    backgroundColor: colors.neutral,
  },
  ownBubble: { backgroundColor: colors.primary },
  photos: {
    width: '72%',
    aspectRatio: COLLAGE_ASPECT_RATIO,
    borderRadius: radii.md,
    backgroundColor: colors.neutral,
  },
});
