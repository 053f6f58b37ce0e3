/** The tests use their own ports, so that they can run beside `npm run dev`. */
const BASE_PORT = Number(process.env.E2E_BASE_PORT ?? 8200);

export const PORTS = {
  api: BASE_PORT,
  gateway: BASE_PORT + 1,
  smtp: BASE_PORT + 2,
  inbox: BASE_PORT + 3,
  preview: BASE_PORT + 4,
};

export const API_URL = `http://127.0.0.1:${PORTS.api}`;
export const INBOX_URL = `http://127.0.0.1:${PORTS.inbox}`;

/** A preview that is already running; without it the tests serve the exported one. */
export const EXTERNAL_PREVIEW_URL = process.env.E2E_PREVIEW_URL;
export const PREVIEW_URL = EXTERNAL_PREVIEW_URL ?? `http://127.0.0.1:${PORTS.preview}`;
