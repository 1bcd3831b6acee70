import { compact, differenceBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FloatingButton } from '../../components/FloatingButton';
import { LoadableList } from '../../components/LoadableList';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { useActionAfterClose } from '../../components/useActionAfterClose';
import { useSession } from '../../context/SessionContext';
import type { UserSummary } from '../../domain/account/user';
import type { ChannelMember } from '../../domain/community/channel';
import { matchesUser } from '../../domain/community/profile';
import { UserRow } from '../../features/people/UserRow';
import type { ScreenProps } from '../../navigation/types';
import { useCallOperation } from '../../store/useCallOperation';
import { useOperationQuery } from '../../store/useOperationQuery';
import { createRemoveAdminAction, MemberRow } from './MemberRow';

export function PageAdminsScreen({ navigation, route }: ScreenProps<'PageAdmins'>): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const callOperation = useCallOperation();
  const { pageId } = route.params;
  const admins = useOperationQuery('page.listAdmins', { pageId });
  const [isPicking, setIsPicking] = useState(false);
  const { closeAndRun, onHidden } = useActionAfterClose(() => setIsPicking(false));
  const isOwner = admins.data?.some(admin => admin.id === userId && admin.adminRole === 'owner');

  function addAdmin(friend: UserSummary): void {
    closeAndRun(() => callOperation('page.setAdmin', { pageId, userId: friend.id, isAdmin: true }));
  }

  async function removeAdmin(admin: ChannelMember): Promise<void> {
    await callOperation('page.setAdmin', { pageId, userId: admin.id, isAdmin: false });
    if (admin.id === userId) {
      navigation.goBack();
    }
  }

  function renderAdmin(admin: ChannelMember): ReactElement {
    const isOnlyAdmin = admins.data?.length === 1;
    const canRemove = !isOnlyAdmin && (isOwner || admin.id === userId);
    return (
      <MemberRow
        member={admin}
        actions={compact([
          canRemove && createRemoveAdminAction(t, admin, () => removeAdmin(admin)),
        ])}
      />
    );
  }

  return (
    <Screen title={t('page.admins')}>
      <LoadableList
        loadable={admins}
        header={<Notice message={t('page.adminsHelp')} />}
        renderItem={renderAdmin}
        empty={null}
      />
      {admins.data && (
        <FloatingButton label={t('page.addAdmin')} onPress={() => setIsPicking(true)} />
      )}
      <Sheet
        title={t('page.addAdmin')}
        hasList
        isVisible={isPicking}
        onClose={() => setIsPicking(false)}
        onHidden={onHidden}
      >
        <CandidateList admins={admins.data ?? []} onAdd={addAdmin} />
      </Sheet>
    </Screen>
  );
}

function CandidateList({
  admins,
  onAdd,
}: {
  admins: UserSummary[];
  onAdd(friend: UserSummary): void;
}): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const friends = useOperationQuery('friend.list', {});
  const candidates =
    friends.data &&
    differenceBy(friends.data, admins, user => user.id).filter(friend =>
      matchesUser(friend, query),
    );

  return (
    <LoadableList
      loadable={{ ...friends, data: candidates }}
      header={<SearchField label={t('friends.filter')} value={query} onChange={setQuery} />}
      renderItem={friend => (
        <UserRow
          user={friend}
          onPress={undefined}
          actions={
            <Button
              variant="secondary"
              isCompact
              label={t('common.add')}
              onPress={() => onAdd(friend)}
            />
          }
        />
      )}
      empty={<Notice tone="neutral" message={t('page.noCandidates')} />}
    />
  );
}
