/** Build-time settings; .env.example describes each. */
export const API_URL = process.env.EXPO_PUBLIC_API_URL;
export const MAPBOX_TOKEN = process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
export const SENTRY_DSN = process.env.EXPO_PUBLIC_SENTRY_DSN;

export const DEEP_LINK_PREFIX = 'marvento://';
