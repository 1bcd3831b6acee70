import type { ReactElement } from 'react';
import type { Person } from '../../domain/community/profile';
import { useCallOperation } from '../../store/useCallOperation';
import { SafetyMenu } from '../safety/SafetyMenu';
import { getUserSafetyTargets } from '../safety/safetyTargets';
import { FriendshipButton } from './FriendshipButton';
import { RequestButtons } from './RequestButtons';
import { UserRow } from './UserRow';
import { useUnfriendAction } from './useUnfriendAction';

/** A user, with the controls for the viewer's friendship with them. */
export function PersonRow({ person }: { person: Person }): ReactElement {
  return <UserRow user={person} actions={<FriendshipControls key={person.id} person={person} />} />;
}

function FriendshipControls({ person }: { person: Person }): ReactElement {
  const callOperation = useCallOperation();
  const unfriendAction = useUnfriendAction(person);
  const input = { userId: person.id };

  if (person.friendship === 'friend') {
    return (
      <SafetyMenu
        title={person.displayName}
        actions={[unfriendAction]}
        {...getUserSafetyTargets(person)}
      />
    );
  }
  if (person.friendship === 'received') {
    return (
      <RequestButtons
        senderName={person.displayName}
        onAccept={() => callOperation('friend.accept', input)}
        onDecline={() => callOperation('friend.decline', input)}
      />
    );
  }
  return <FriendshipButton person={person} />;
}
