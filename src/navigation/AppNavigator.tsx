import { NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { mapValues } from 'es-toolkit';
import { useState, type ComponentType, type ReactElement } from 'react';
import { Linking } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { MainTabs } from './MainTabs';
import { navigationTheme } from './navigationTheme';
import { areaRoutes } from './routes';
import type { AppParams } from './types';

const Stack = createNativeStackNavigator<AppParams>();

const LINK_CONFIG: LinkingOptions<AppParams>['config'] = {
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {
      screens: { Feed: '', Discover: 'discover', Wedding: 'projects', Chats: 'chats', Me: 'me' },
    },
    ...mapValues(areaRoutes, route => route.path),
  },
};

export function AppNavigator({ initialUrl }: { initialUrl: string | null }): ReactElement {
  const { siteUrl } = useServices();
  const [linking] = useState<LinkingOptions<AppParams>>({
    prefixes: ['haiho://', siteUrl],
    config: LINK_CONFIG,
    getInitialURL: () => initialUrl ?? Linking.getInitialURL(),
  });

  return (
    <NavigationContainer
      linking={linking}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={MainTabs} />
        {Object.entries(areaRoutes).map(([name, { component }]) => (
          <Stack.Screen
            key={name}
            name={name as keyof AppParams}
            component={component as ComponentType}
            getId={getRouteId}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

/** Other params open another screen, so state such as a typed message never carries over. */
function getRouteId({ params }: { params: object | undefined }): string {
  return JSON.stringify(params ?? {});
}
