import { useEffect, useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { ToastHost } from './src/components/ToastHost';
import { ServicesContext, type Services } from './src/context/ServicesContext';
import { readLanguage } from './src/db/preferences';
import { i18n } from './src/i18n';
import { RootNavigator } from './src/navigation/RootNavigator';

export function App(services: Services): ReactElement {
  const [isLanguageLoaded, setIsLanguageLoaded] = useState(false);

  useEffect(() => {
    void readLanguage()
      .then(i18n.changeLanguage)
      .then(() => setIsLanguageLoaded(true));
  }, []);

  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <StatusBar barStyle="dark-content" />
            <ErrorBoundary>{isLanguageLoaded && <RootNavigator />}</ErrorBoundary>
            <ToastHost />
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </ServicesContext>
  );
}
