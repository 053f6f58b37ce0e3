import type { PoiLive } from '@/store/api/generated';

export type LiveMessage = { type: 'live'; changes: PoiLive[] } | { type: 'catalogue' };

interface LiveStreamHandlers {
  /** Called on every connection; messages sent while disconnected are not replayed. */
  onOpen(): void;
  onMessage(message: LiveMessage): void;
}

const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/** Keeps the live-data WebSocket connected until the returned function is called. */
export function openLiveStream(apiUrl: string, handlers: LiveStreamHandlers): () => void {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;

  function connectSocket(): void {
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/poi-live/stream`);
    socket.onopen = () => {
      reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
      handlers.onOpen();
    };
    socket.onmessage = (event) => handlers.onMessage(JSON.parse(event.data));
    socket.onclose = () => {
      // The jitter spreads the reconnections of all phones after a server restart.
      reconnectTimer = setTimeout(connectSocket, reconnectDelayMs * (1 + Math.random()));
      reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
    };
  }

  connectSocket();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onclose = null;
    socket.close();
  };
}
