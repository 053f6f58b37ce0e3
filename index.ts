import { registerApp } from '@/app/register-app';
import { API_URL } from '@/constants/config';
import { createDeviceServices } from '@/services/create-device-services';

if (!API_URL) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled.');

registerApp(createDeviceServices(API_URL));
