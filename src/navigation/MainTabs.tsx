import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Compass from 'lucide-react-native/icons/compass';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, typography } from '../constants/theme';
import { useServerLanguageSync } from '../features/account/useLanguageSetting';
import { useUnreadChatCount } from '../features/chat/useConversations';
import { useDeviceNotifications } from '../features/notifications/useDeviceNotifications';
import { RatingPrompt } from '../features/rating/RatingPrompt';
import { MeScreen } from '../screens/Account/MeScreen';
import { ChatsScreen } from '../screens/Chat/ChatsScreen';
import { DiscoverScreen } from '../screens/Discover/DiscoverScreen';
import { FeedScreen } from '../screens/Feed/FeedScreen';
import { ProjectsScreen } from '../screens/Projects/ProjectsScreen';
import type { TabParams } from './types';

const Tabs = createBottomTabNavigator<TabParams>();
const TAB_BAR_HEIGHT = 60;

export function MainTabs(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const unreadChatCount = useUnreadChatCount();
  useDeviceNotifications();
  useServerLanguageSync();

  return (
    <>
      <Tabs.Navigator
        screenOptions={{
          headerShown: false,
          tabBarInactiveTintColor: colors.secondary,
          tabBarLabelPosition: 'below-icon',
          // The negative margin lets the longest label fit at a width of 320.
          tabBarLabelStyle: { ...typography.caption, marginHorizontal: -5, maxWidth: 80 },
          tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        }}
      >
        <Tabs.Screen
          name="Feed"
          component={FeedScreen}
          options={getTabOptions(t('tabs.feed'), House)}
        />
        <Tabs.Screen
          name="Discover"
          component={DiscoverScreen}
          options={getTabOptions(t('tabs.discover'), Compass)}
        />
        <Tabs.Screen
          name="Wedding"
          component={ProjectsScreen}
          options={getTabOptions(t('tabs.wedding'), Heart)}
        />
        <Tabs.Screen
          name="Chats"
          component={ChatsScreen}
          options={{
            ...getTabOptions(t('tabs.chats'), MessageCircle),
            tabBarBadge: unreadChatCount || undefined,
          }}
        />
        <Tabs.Screen
          name="Me"
          component={MeScreen}
          options={getTabOptions(t('tabs.me'), UserRound)}
        />
      </Tabs.Navigator>
      <RatingPrompt />
    </>
  );
}

function getTabOptions(title: string, Icon: LucideIcon): BottomTabNavigationOptions {
  return { title, tabBarIcon: ({ color }) => <Icon size={24} color={color} /> };
}
