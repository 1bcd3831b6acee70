import Bell from 'lucide-react-native/icons/bell';
import Download from 'lucide-react-native/icons/download';
import KeyRound from 'lucide-react-native/icons/key-round';
import Languages from 'lucide-react-native/icons/languages';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Mail from 'lucide-react-native/icons/mail';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { useServices } from '../../context/ServicesContext';
import { useCurrentUser, useSession } from '../../context/SessionContext';
import { formatPhone } from '../../domain/phones';
import { languageSchema } from '../../domain/schemas';
import { SignOutButton } from '../../features/account/SignOutButton';
import { useLanguageSetting } from '../../features/account/useLanguageSetting';
import { useDataExport } from '../../features/media/useDataExport';
import type { ScreenProps } from '../../navigation/types';
import { PrivacySection } from './PrivacySection';
import { ActionRow, BirthDateRow, OptionRow } from './SettingRows';

type SectionProps = Pick<ScreenProps<'Settings'>, 'navigation'>;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const { language, setLanguage } = useLanguageSetting();
  return (
    <Screen title={t('settings.title')}>
      <ScrollContent>
        <Column gap="none">
          <OptionRow
            icon={Languages}
            title={t('settings.language')}
            values={languageSchema.options}
            getLabel={value => t(`settings.${value}`)}
            value={language}
            onChange={setLanguage}
          />
          <ListRow
            icon={Bell}
            title={t('notifications.title')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
        </Column>
        <PrivacySection />
        <AccountSection navigation={navigation} />
        <AboutSection navigation={navigation} />
        <SignOutButton />
        <AppText variant="caption" color="secondary" isCentered>
          {t('settings.version', { version: device.getAppVersion() })}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}

function AccountSection({ navigation }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const { email, phone } = useSession();
  const isEmailConfirmed = useCurrentUser().confirmedEmail === email;
  const exportData = useDataExport('account.exportData');

  return (
    <Section title={t('settings.account')}>
      {phone ? (
        <ListRow icon={Smartphone} title={t('signIn.phone')} subtitle={formatPhone(phone)} />
      ) : null}
      {email ? (
        <>
          <ListRow
            icon={Mail}
            title={t(isEmailConfirmed ? 'settings.emailConfirmed' : 'settings.confirmEmail')}
            subtitle={email}
            onPress={isEmailConfirmed ? undefined : () => navigation.navigate('ConfirmEmail')}
          />
          <ListRow
            icon={KeyRound}
            title={t('settings.changePassword')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
        </>
      ) : null}
      <BirthDateRow />
      <ActionRow
        icon={Download}
        title={t('lifecycle.exportData')}
        subtitle={t('lifecycle.exportHint')}
        onPress={exportData}
      />
      <ListRow
        icon={Trash}
        title={t('lifecycle.deleteAccount')}
        titleColor="danger"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Section>
  );
}

function AboutSection({ navigation }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const { supportEmail } = useServices();
  return (
    <Section title={t('settings.about')}>
      <ListRow
        icon={ScrollText}
        title={t('legal.rules')}
        onPress={() => navigation.navigate('CommunityRules')}
      />
      <ListRow
        icon={ShieldCheck}
        title={t('legal.privacy')}
        onPress={() => navigation.navigate('PrivacyNotice')}
      />
      <ActionRow
        icon={LifeBuoy}
        title={t('settings.support')}
        subtitle={supportEmail}
        onPress={() => Linking.openURL(`mailto:${supportEmail}`)}
      />
    </Section>
  );
}
