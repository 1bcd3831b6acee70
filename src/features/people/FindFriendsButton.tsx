import { useNavigation } from '@react-navigation/native';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';

export function FindFriendsButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="secondary"
      icon={UserRoundSearch}
      label={t('friends.find')}
      onPress={() => navigation.navigate('Search')}
    />
  );
}
