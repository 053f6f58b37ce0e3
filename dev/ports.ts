export const DEV_API_PORT = 8000;
