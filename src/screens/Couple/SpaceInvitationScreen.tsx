import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { LoadableList } from '../../components/LoadableList';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { matchesUser } from '../../domain/community/profile';
import { FindFriendsButton } from '../../features/people/FindFriendsButton';
import { useCallOperation } from '../../store/useCallOperation';
import { useOperationQuery } from '../../store/useOperationQuery';

export function SpaceInvitationScreen(): ReactElement {
  const { t } = useTranslation();
  const callOperation = useCallOperation();
  const result = useOperationQuery('space.getInvitations', {});
  const [query, setQuery] = useState('');
  const { invitee, inviters = [], candidates } = result.data ?? {};

  const header = (
    <>
      {inviters.map(({ id: userId, displayName }) => (
        <Card key={userId}>
          <AppText variant="strong">{t('space.invitedBy', { name: displayName })}</AppText>
          <Row>
            <Button
              isFlexible
              variant="neutral"
              label={t('common.decline')}
              onPress={() => callOperation('space.declineInvitation', { userId })}
            />
            <Button
              isFlexible
              label={t('common.accept')}
              onPress={() => callOperation('space.acceptInvitation', { userId })}
            />
          </Row>
        </Card>
      ))}
      <EmptyState
        icon={HeartHandshake}
        title={t('space.inviteTitle')}
        message={t('space.inviteMessage')}
      />
      {invitee && (
        <Notice
          message={t('space.waiting', { name: invitee.displayName })}
          action={{
            label: t('common.cancel'),
            onPress: () => callOperation('space.cancelInvitation', {}),
          }}
        />
      )}
      {candidates?.length !== 0 && (
        <SearchField label={t('common.search')} value={query} onChange={setQuery} />
      )}
    </>
  );
  return (
    <Screen title={t('space.title')}>
      <LoadableList
        loadable={{
          ...result,
          data: candidates?.filter(candidate => matchesUser(candidate, query)),
        }}
        header={header}
        empty={
          <Column>
            <Notice tone="neutral" message={t('space.noCandidates')} />
            <FindFriendsButton />
          </Column>
        }
        renderItem={({ id: userId, displayName: name, username, avatarUrl }) => (
          <ListRow
            leading={<Avatar name={name} imageUrl={avatarUrl} />}
            title={name}
            subtitle={`@${username}`}
            actions={
              <Button
                isCompact
                variant="secondary"
                label={t('space.invite')}
                accessibilityLabel={t('space.invitePerson', { name })}
                isDisabled={Boolean(invitee)}
                onPress={() => callOperation('space.invite', { userId })}
              />
            }
          />
        )}
      />
    </Screen>
  );
}
