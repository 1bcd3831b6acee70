import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmButton } from '../../components/ConfirmButton';
import type { Person } from '../../domain/community/profile';
import { useCallOperation } from '../../store/useCallOperation';
import { useUnfriendAction } from './useUnfriendAction';

type FriendshipButtonProps = { person: Person; isFlexible?: boolean };

/** The next step in the viewer's friendship with `person`. */
export function FriendshipButton({
  person,
  isFlexible,
}: FriendshipButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const callOperation = useCallOperation();
  const { label, confirmation, onPress: removeFriend } = useUnfriendAction(person);
  const input = { userId: person.id };
  const layout = { isCompact: true, isFlexible };

  switch (person.friendship) {
    case 'none':
      return (
        <Button
          {...layout}
          label={t('friends.request')}
          onPress={() => callOperation('friend.request', input)}
        />
      );
    case 'sent':
      return (
        <Button
          {...layout}
          variant="neutral"
          label={t('friends.cancel')}
          onPress={() => callOperation('friend.cancel', input)}
        />
      );
    case 'received':
      return (
        <>
          <Button
            {...layout}
            label={t('common.accept')}
            onPress={() => callOperation('friend.accept', input)}
          />
          <Button
            {...layout}
            variant="neutral"
            label={t('common.decline')}
            onPress={() => callOperation('friend.decline', input)}
          />
        </>
      );
    case 'friend':
      return (
        <ConfirmButton
          {...layout}
          variant="neutral"
          label={label}
          confirmation={confirmation}
          onPress={removeFriend}
        />
      );
    case 'self':
      return null;
  }
}
