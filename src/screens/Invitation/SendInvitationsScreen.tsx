import { compact } from 'es-toolkit';
import Share from 'lucide-react-native/icons/share-2';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CheckMark } from '../../components/CheckRow';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ItemList } from '../../components/ItemList';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SearchField } from '../../components/SearchField';
import { Segments } from '../../components/Segments';
import { toVietnamDate } from '../../domain/dates';
import type { SendResult } from '../../domain/invitation/sending';
import { formatPhone } from '../../domain/phones';
import type { Guest } from '../../domain/project/collections';
import { canEdit } from '../../domain/project/permissions';
import {
  createProjectScreen,
  type ProjectScreenProps,
} from '../../features/project/createProjectScreen';
import { formatShortDate } from '../../i18n/formatting';
import { useEntities } from '../../store/projectHooks';
import { PublishedInvitationGate } from './PublishedInvitationGate';
import { SendActions } from './SendActions';
import { SendResultList } from './SendResultList';
import { useRecipientSelection } from './useRecipientSelection';

export const SendInvitationsScreen = createProjectScreen(SendInvitations, 'planning', canEdit);

function SendInvitations({
  navigation,
  project,
}: ProjectScreenProps<'SendInvitations'>): ReactElement {
  const { t } = useTranslation();
  const projectId = project.id;
  const title = t('invitation.sendToGuests');
  const hasGuests = useEntities(projectId, 'guests').length > 0;
  const selection = useRecipientSelection(projectId);
  const { visibleGuests, selectedIds, setSelected } = selection;
  const [results, setResults] = useState<SendResult[] | null>(null);
  const areAllSelected = visibleGuests.every(({ id }) => selectedIds.has(id));

  /** Guests who were not reached stay selected, ready for another channel. */
  function showResults(newResults: SendResult[]): void {
    setResults(newResults);
    selection.replaceSelection(
      newResults.filter(({ status }) => status !== 'sent').map(({ guestId }) => guestId),
    );
  }

  function renderGuest(guest: Guest): ReactElement {
    const { id, name, phone, email, invitationSentAt } = guest;
    const isSelected = selectedIds.has(id);
    const sentText =
      invitationSentAt &&
      t('invitation.sentOn', { date: formatShortDate(toVietnamDate(invitationSentAt)) });
    return (
      <ListRow
        role="checkbox"
        aria-checked={isSelected}
        title={name}
        subtitle={
          compact([sentText, phone && formatPhone(phone), email]).join(' · ') ||
          t('sendStatus.noContact')
        }
        leading={<CheckMark isChecked={isSelected} />}
        onPress={() => setSelected([guest], !isSelected)}
        actions={
          <IconButton
            icon={Share}
            color="primary"
            label={t('invitation.openPersonalLink', { name })}
            onPress={() => navigation.navigate('GuestInvitation', { projectId, guestId: id })}
          />
        }
      />
    );
  }

  if (!hasGuests) {
    return (
      <Screen title={title}>
        <ScrollContent>
          <EmptyState
            icon={Users}
            title={t('guests.emptyTitle')}
            message={t('invitation.addGuestsFirst')}
          >
            <Button
              label={t('guests.add')}
              onPress={() => navigation.navigate('Guests', { projectId }, { pop: true })}
            />
          </EmptyState>
        </ScrollContent>
      </Screen>
    );
  }
  if (results) {
    return (
      <Screen
        title={title}
        footer={<Button label={t('common.done')} onPress={() => setResults(null)} />}
      >
        <SendResultList projectId={projectId} results={results} />
      </Screen>
    );
  }
  const header = (
    <>
      <Segments
        value={selection.filter}
        onChange={selection.changeFilter}
        options={[
          { value: 'notSent', label: t('invitation.notSent') },
          { value: 'noReply', label: t('rsvp.none') },
          { value: 'all', label: t('common.all') },
        ]}
      />
      <SearchField
        label={t('invitation.searchGuests')}
        value={selection.query}
        onChange={selection.setQuery}
      />
      {visibleGuests.length > 0 && (
        <ListRow
          role="checkbox"
          aria-checked={areAllSelected}
          title={t('invitation.selectAll', { total: visibleGuests.length })}
          leading={<CheckMark isChecked={areAllSelected} />}
          trailing={null}
          onPress={() => setSelected(visibleGuests, !areAllSelected)}
        />
      )}
    </>
  );
  return (
    <Screen
      title={title}
      footer={
        selectedIds.size > 0 && (
          <SendActions projectId={projectId} guestIds={[...selectedIds]} onResults={showResults} />
        )
      }
    >
      <PublishedInvitationGate projectId={projectId}>
        {() => (
          <ItemList
            items={visibleGuests}
            header={header}
            renderItem={renderGuest}
            empty={
              <EmptyState
                icon={Users}
                title={t('guests.noMatchTitle')}
                message={t('invitation.noGuestsMessage')}
              />
            }
          />
        )}
      </PublishedInvitationGate>
    </Screen>
  );
}
