// Phone entry: the real services, with the API on the computer that serves the bundle.
import Constants from 'expo-constants';

import { registerApp } from '@/app/register-app';
import { createDeviceServices } from '@/services/create-device-services';

import { DEV_API_PORT } from './ports';
import { withSimulatedWalk } from './simulated-walk';

const devHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

const services = createDeviceServices(`http://${devHost}:${DEV_API_PORT}`);

if (process.env.EXPO_PUBLIC_SIMULATED_WALK === 'true') {
  services.location = withSimulatedWalk(services.location, services.apiUrl);
}

registerApp(services);
