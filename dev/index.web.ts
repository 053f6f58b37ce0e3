// Browser entry for screenshots and end-to-end tests: every device service is a fake.
import { registerApp } from '@/app/register-app';

import { simulateFontScale } from './fakes/font-scale';
import { overrideSwitchThumbColor } from './fakes/switch-thumb';
import { DEV_API_PORT } from './ports';
import { createPreviewServices } from './preview-services';

declare global {
  interface Window {
    /** Set by the end-to-end tests, which run their own server. */
    previewApiUrl?: string;
  }
}

const apiUrl = window.previewApiUrl ?? `http://${window.location.hostname}:${DEV_API_PORT}`;

simulateFontScale();
overrideSwitchThumbColor();
registerApp(createPreviewServices(apiUrl));
