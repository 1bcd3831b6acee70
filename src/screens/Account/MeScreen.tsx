import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { ScrollContent } from '../../components/ScrollContent';
import { TabScreen } from '../../features/tabs/TabScreen';

export function MeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TabScreen title={t('tabs.me')}>
      <ScrollContent>
        <ListRow
          icon={Settings}
          title={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </ScrollContent>
    </TabScreen>
  );
}
