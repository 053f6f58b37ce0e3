import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import { App } from '@/app/app';
import type { AppServices } from '@/services/app-services';

/** Starts the app with `services`. The splash screen stays until the stored state is loaded. */
export function registerApp(services: AppServices): void {
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(() => <App services={services} />);
}
