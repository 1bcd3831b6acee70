import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../../components/ActionSheet';
import type { UserSummary } from '../../domain/account/user';
import { useCallOperation } from '../../store/useCallOperation';

export function useUnfriendAction(friend: UserSummary): Required<SheetAction> {
  const { t } = useTranslation();
  const callOperation = useCallOperation();
  return {
    label: t('friends.remove'),
    icon: UserRoundMinus,
    isDestructive: true,
    confirmation: {
      title: t('friends.removeTitle', { name: friend.displayName }),
      message: t('friends.removeMessage'),
      confirmLabel: t('friends.remove'),
    },
    onPress: () => callOperation('friend.remove', { userId: friend.id }),
  };
}
