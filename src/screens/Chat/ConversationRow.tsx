import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import Store from 'lucide-react-native/icons/store';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { CountBadge } from '../../components/CountBadge';
import { Column, Row } from '../../components/Layout';
import { Touchable } from '../../components/Touchable';
import { colors, spacing } from '../../constants/theme';
import { useSession } from '../../context/SessionContext';
import type { UserSummary } from '../../domain/account/user';
import { getPeerId, isOneToOne } from '../../domain/chat/conversation';
import { toVietnamDate } from '../../domain/dates';
import type { ListedConversation } from '../../features/chat/useConversations';
import { formatShortDate, formatTime } from '../../i18n/formatting';
import { getConversationTitle } from './conversationTitle';

const KIND_ICONS = { group: Users, quote: Store, direct: undefined, match: undefined };

type ConversationRowProps = { conversation: ListedConversation; visibleUsers: UserSummary[] };

export function ConversationRow({
  conversation,
  visibleUsers,
}: ConversationRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useSession();
  const { lastMessage, unreadCount, isMuted, updatedAt } = conversation;
  const peer = visibleUsers.find(({ id }) => id === getPeerId(conversation, userId));
  const title = peer?.displayName ?? getConversationTitle(conversation, userId);
  const date = toVietnamDate(updatedAt);

  function getPreview(): string {
    if (!lastMessage) {
      return t('chat.noMessages');
    }
    const text = lastMessage.text || t('chat.photo');
    if (lastMessage.senderId === userId) {
      return t('chat.ownPreview', { text });
    }
    // In a group, the last message can be from someone who is blocked.
    const isSenderVisible =
      isOneToOne(conversation) || visibleUsers.some(({ id }) => id === lastMessage.senderId);
    return isSenderVisible ? text : '…';
  }

  return (
    <Touchable
      onPress={() => navigation.navigate('Chat', { conversationId: conversation.id })}
      style={styles.row}
    >
      <Avatar
        size={52}
        name={title}
        imageUrl={peer?.avatarUrl}
        icon={KIND_ICONS[conversation.kind]}
      />
      <Column gap="none" isFlexible>
        <Row>
          <AppText variant="strong" numberOfLines={1} style={styles.flexible}>
            {title}
          </AppText>
          <AppText variant="caption" color="secondary">
            {date === toVietnamDate(Date.now()) ? formatTime(updatedAt) : formatShortDate(date)}
          </AppText>
        </Row>
        <Row>
          <AppText
            variant={unreadCount > 0 ? 'label' : 'small'}
            color={unreadCount > 0 ? 'ink' : 'secondary'}
            numberOfLines={1}
            style={styles.flexible}
          >
            {getPreview()}
          </AppText>
          {isMuted ? (
            <BellOff size={16} color={colors.secondary} />
          ) : (
            <CountBadge count={unreadCount} />
          )}
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  flexible: { flex: 1 },
});
