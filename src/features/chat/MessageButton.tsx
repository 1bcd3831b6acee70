import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useCallOperation } from '../../store/useCallOperation';

/** Opens the direct chat with a friend. */
export function MessageButton({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const callOperation = useCallOperation();
  return (
    <Button
      isCompact
      isFlexible
      icon={MessageCircle}
      label={t('chat.message')}
      onPress={async () =>
        navigation.navigate('Chat', await callOperation('chat.openDirect', { userId }))
      }
    />
  );
}
