import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { spacing } from '../../constants/theme';
import { useCurrentUser } from '../../context/SessionContext';
import { getGivenName } from '../../domain/names';
import { FindFriendsButton } from '../../features/people/FindFriendsButton';

export function WelcomeCard({ onDismiss }: { onDismiss(): unknown }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayName } = useCurrentUser();
  return (
    <Card>
      <Row style={styles.header}>
        <Column isFlexible>
          <AppText role="heading" variant="heading">
            {t('feed.welcomeTitle', { name: getGivenName(displayName) })}
          </AppText>
        </Column>
        <IconButton
          icon={X}
          color="secondary"
          label={t('feed.dismissWelcome')}
          onPress={onDismiss}
        />
      </Row>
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

const styles = StyleSheet.create({
  header: { marginVertical: -spacing.sm, marginRight: -spacing.sm },
});
