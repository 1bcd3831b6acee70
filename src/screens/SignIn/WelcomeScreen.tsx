import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TwoHouses } from '../../assets/TwoHouses';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import type { SignInScreenProps } from '../../navigation/types';
import { SignInLayout } from './SignInLayout';

export function WelcomeScreen({ navigation }: SignInScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  return (
    <SignInLayout title={t('common.appName')} message={t('signIn.tagline')} artwork={<TwoHouses />}>
      <Column gap="sm">
        <Button
          icon={Smartphone}
          label={t('signIn.withPhone')}
          onPress={() => navigation.navigate('PhoneSignIn')}
        />
        <Button
          variant="secondary"
          icon={Mail}
          label={t('signIn.withEmail')}
          onPress={() => navigation.navigate('EmailSignIn')}
        />
        <Button
          variant="text"
          label={t('signIn.signUpWithEmail')}
          onPress={() => navigation.navigate('EmailSignUp')}
        />
      </Column>
    </SignInLayout>
  );
}
