import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { fontAssets } from '@/constants/fonts';
import { ServicesContext } from '@/hooks/use-services';
import { i18n } from '@/i18n';
import type { AppServices } from '@/services/app-services';
import { createStore } from '@/store/create-store';
import { restoreState } from '@/store/restore-state';

import { ErrorBoundary } from './error-boundary';
import { NavigationRoot } from './navigation/navigation-root';

export function App({ services }: { services: AppServices }): ReactElement | null {
  const [store] = useState(() => createStore(services));
  const [isRestored, setIsRestored] = useState(false);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void restoreState(store).then(() => setIsRestored(true));
  }, [store]);

  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <ServicesContext value={services}>
        <Provider store={store}>
          <I18nextProvider i18n={i18n}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <StatusBar style="auto" />
              <ErrorBoundary onError={services.crashReporter.reportError}>
                <NavigationRoot />
              </ErrorBoundary>
            </SafeAreaProvider>
          </I18nextProvider>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
