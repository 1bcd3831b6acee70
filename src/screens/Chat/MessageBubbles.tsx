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
import type { OutgoingMessage } from './useOutbox';

/** The time is shown above a message that follows a pause of this length. */
const TIME_LABEL_GAP_MS = 15 * MINUTE_MS;

type StoredBubbleProps = {
  message: ChatMessage;
  previous: ChatMessage | undefined;
  showsSender: boolean;
};

export function StoredBubble({ message, previous, showsSender }: StoredBubbleProps): ReactElement {
  const { senderId, senderName, sentAt, text, media } = message;
  const isOwn = useSession().userId === senderId;
  const followsPause = !previous || sentAt - previous.sentAt > TIME_LABEL_GAP_MS;
  const startsRun = followsPause || previous.senderId !== senderId;

  return (
    <Column
      gap="xs"
      style={[styles.message, isOwn && styles.ownMessage, startsRun && styles.runStart]}
    >
      {followsPause && (
        <AppText variant="caption" color="secondary" style={styles.time}>
          {formatTime(sentAt)} · {formatDate(toVietnamDate(sentAt))}
        </AppText>
      )}
      {showsSender && startsRun && !isOwn && (
        <AppText variant="caption" color="secondary">
          {senderName}
        </AppText>
      )}
      <BubbleContent text={text} mediaIds={media.map(({ id }) => id)} isOwn={isOwn} />
    </Column>
  );
}

type OutgoingBubbleProps = { message: OutgoingMessage; onRetry(): unknown; onDiscard(): void };

export function OutgoingBubble({
  message: { text, mediaIds, error },
  onRetry,
  onDiscard,
}: OutgoingBubbleProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="xs" style={[styles.message, styles.ownMessage]}>
      <BubbleContent text={text} mediaIds={mediaIds} isOwn />
      {error ? (
        <>
          <AppText role="alert" variant="caption" color="danger">
            {translateError(error)}
          </AppText>
          <Row>
            <Button variant="neutral" isCompact label={t('common.delete')} onPress={onDiscard} />
            <Button variant="secondary" isCompact label={t('chat.resend')} onPress={onRetry} />
          </Row>
        </>
      ) : (
        <AppText variant="caption" color="secondary">
          {t('chat.sending')}
        </AppText>
      )}
    </Column>
  );
}

function BubbleContent({
  text,
  mediaIds,
  isOwn,
}: {
  text: string;
  mediaIds: string[];
  isOwn: boolean;
}): ReactElement {
  return (
    <>
      {mediaIds.length > 0 && <MessagePhotos mediaIds={mediaIds} />}
      {text ? (
        <View style={[styles.bubble, isOwn && styles.ownBubble]}>
          <AppText selectable color={isOwn ? 'white' : 'ink'}>
            {text}
          </AppText>
        </View>
      ) : null}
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

const styles = StyleSheet.create({
  message: { alignItems: 'flex-start', paddingTop: spacing.xs },
  ownMessage: { alignItems: 'flex-end' },
  runStart: { paddingTop: spacing.md },
  time: { alignSelf: 'center', paddingBottom: spacing.xs },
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
