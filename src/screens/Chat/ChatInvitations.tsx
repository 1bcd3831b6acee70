import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { useCallOperation } from '../../store/useCallOperation';
import { useOperationQuery } from '../../store/useOperationQuery';

export function ChatInvitations(): ReactNode {
  const { t } = useTranslation();
  const callOperation = useCallOperation();
  // A tab stays mounted, so the query is restarted each time it gains the focus.
  const invitations = useOperationQuery('chat.listInvitations', useIsFocused() ? {} : null);

  return invitations.data?.map(({ id: conversationId, title, memberCount }) => (
    <Card key={conversationId}>
      <AppText variant="strong">{title}</AppText>
      <AppText variant="small" color="secondary">
        {t('chat.invitation')} · {t('common.people', { count: memberCount })}
      </AppText>
      <Row>
        <Button
          isCompact
          isFlexible
          variant="neutral"
          label={t('common.decline')}
          onPress={() => callOperation('chat.declineInvitation', { conversationId })}
        />
        <Button
          isCompact
          isFlexible
          label={t('chat.join')}
          onPress={() => callOperation('chat.acceptInvitation', { conversationId })}
        />
      </Row>
    </Card>
  ));
}
