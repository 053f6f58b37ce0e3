import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { BackgroundTasks } from '@/app/background-tasks';
import { toastConfig } from '@/components/ui/toast';
import { useServices } from '@/hooks/use-services';
import { useTheme } from '@/hooks/use-theme';

import { linking } from './linking';
import { StackNavigator } from './stack-navigator';

export function NavigationRoot(): ReactElement {
  const { crashReporter } = useServices();
  const { colors, isDark, spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const navigationRef = useNavigationContainerRef();

  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };
  }, [colors.page, isDark]);

  function reportScreenName(): void {
    const route = navigationRef.getCurrentRoute();
    if (route) crashReporter.setScreenName(route.name);
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={navigationTheme}
      onReady={reportScreenName}
      onStateChange={reportScreenName}
    >
      <BackgroundTasks />
      <StackNavigator />
      <Toast
        config={toastConfig}
        topOffset={insets.top + spacing.sm}
        bottomOffset={insets.bottom + spacing.lg}
      />
    </NavigationContainer>
  );
}
