import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ReceivedInvitationCard } from '../../features/project/ReceivedInvitationCard';
import { useOperationQuery } from '../../store/useOperationQuery';

/** Reloads whenever the tab gains focus. Without a connection it shows nothing, so the cached projects stay on top. */
export function ReceivedInvitations(): ReactNode {
  const navigation = useNavigation();
  const { data: invitations = [] } = useOperationQuery(
    'memberInvitation.listReceived',
    useIsFocused() ? {} : null,
  );
  return invitations.map(invitation => (
    <ReceivedInvitationCard
      key={invitation.id}
      invitation={invitation}
      onAccepted={() => navigation.navigate('ProjectHome', { projectId: invitation.projectId })}
    />
  ));
}
