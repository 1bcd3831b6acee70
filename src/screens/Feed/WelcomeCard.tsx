import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useCurrentUser } from '../../context/SessionContext';
import { getGivenName } from '../../domain/names';
import { FindFriendsButton } from '../../features/people/FindFriendsButton';

export function WelcomeCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayName } = useCurrentUser();
  return (
    <Card>
      <AppText role="heading" variant="heading">
        {t('feed.welcomeTitle', { name: getGivenName(displayName) })}
      </AppText>
      <AppText variant="small" color="secondary">
        {t('feed.welcomeMessage')}
      </AppText>
      <Button
        icon={Heart}
        label={t('project.create')}
        onPress={() => navigation.navigate('NewProject')}
      />
      <FindFriendsButton />
    </Card>
  );
}
