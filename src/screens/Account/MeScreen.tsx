import { useNavigation } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import Bookmark from 'lucide-react-native/icons/bookmark';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Images from 'lucide-react-native/icons/images';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { ScrollContent } from '../../components/ScrollContent';
import { useServices } from '../../context/ServicesContext';
import { useCurrentUser } from '../../context/SessionContext';
import { useMediaViews } from '../../features/media/useMediaViews';
import { TabScreen } from '../../features/tabs/TabScreen';

export function MeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api } = useServices();
  const user = useCurrentUser();
  const [avatar] = useMediaViews(user.avatar ? [user.avatar.id] : []);
  const [isModerator, setIsModerator] = useState(false);

  useEffect(() => {
    api.hasModeratorRole().then(setIsModerator, noop);
  }, [api]);

  return (
    <TabScreen title={t('tabs.me')}>
      <ScrollContent>
        <Card onPress={() => navigation.navigate('Profile', { userId: user.id })}>
          <Row gap="lg">
            <Avatar size={64} name={user.displayName} imageUrl={avatar?.previewUrl} />
            <Column gap="none" isFlexible>
              <AppText variant="heading">{user.displayName}</AppText>
              <AppText variant="small" color="secondary" numberOfLines={1}>
                @{user.username}
              </AppText>
              <AppText variant="label" color="primary">
                {t('chat.viewProfile')}
              </AppText>
            </Column>
          </Row>
        </Card>
        <Column gap="none">
          <ListRow
            icon={Users}
            title={t('audience.friends')}
            onPress={() => navigation.navigate('Friends')}
          />
          <ListRow
            icon={HeartHandshake}
            title={t('dating.title')}
            onPress={() => navigation.navigate('Dating')}
          />
          <ListRow
            icon={Images}
            title={t('albums.mine')}
            onPress={() => navigation.navigate('MyAlbums')}
          />
          <ListRow
            icon={Bookmark}
            title={t('common.saved')}
            onPress={() => navigation.navigate('Saved')}
          />
          {isModerator && (
            <ListRow
              icon={ShieldCheck}
              title={t('moderation.title')}
              onPress={() => navigation.navigate('Moderation')}
            />
          )}
          <ListRow
            icon={Settings}
            title={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </Column>
      </ScrollContent>
    </TabScreen>
  );
}
