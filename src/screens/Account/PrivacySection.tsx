import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Images from 'lucide-react-native/icons/images';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useCurrentUser } from '../../context/SessionContext';
import {
  audienceSchema,
  datingAudienceSchema,
  type Audience,
  type DatingAudience,
} from '../../domain/account/user';
import { photoAudienceSchema, type PhotoAudience } from '../../domain/project/project';
import { LockSwitch } from '../../features/lock/LockSwitch';
import { useOwnDocuments } from '../../store/useOwnDocuments';
import { OptionRow } from './SettingRows';

export function PrivacySection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { profileAudience, settings } = useCurrentUser();
  const { updateProfile, updateSettings } = useOwnDocuments();
  const getLabel = (audience: Audience | DatingAudience | PhotoAudience): string =>
    t(`audience.${audience}`);

  return (
    <Section title={t('settings.privacy')}>
      <OptionRow
        icon={UserRound}
        title={t('settings.profileAudience')}
        values={audienceSchema.options}
        getLabel={getLabel}
        value={profileAudience}
        onChange={value => updateProfile({ profileAudience: value })}
      />
      <OptionRow
        icon={Newspaper}
        title={t('settings.postAudience')}
        values={audienceSchema.options}
        getLabel={getLabel}
        value={settings.postAudience}
        onChange={postAudience => updateSettings({ postAudience })}
      />
      <OptionRow
        icon={Sparkles}
        title={t('settings.datingAudience')}
        values={datingAudienceSchema.options}
        getLabel={getLabel}
        value={settings.datingAudience}
        onChange={datingAudience => updateSettings({ datingAudience })}
      />
      <OptionRow
        icon={Images}
        title={t('settings.photoAudience')}
        values={photoAudienceSchema.options}
        getLabel={getLabel}
        value={settings.photoAudience}
        onChange={photoAudience => updateSettings({ photoAudience })}
      />
      <ListRow
        icon={Ban}
        title={t('settings.safetyLists')}
        onPress={() => navigation.navigate('SafetyLists')}
      />
      <LockSwitch />
    </Section>
  );
}
