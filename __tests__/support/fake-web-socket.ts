const openSockets = new Set<FakeWebSocket>();

class FakeWebSocket {
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: (() => void) | null = null;

  constructor() {
    openSockets.add(this);
  }

  close() {
    openSockets.delete(this);
    this.onclose?.();
  }
}

export function getOpenSockets() {
  return [...openSockets];
}

export function sendLiveMessage(message: unknown) {
  openSockets.forEach((socket) => socket.onmessage?.({ data: JSON.stringify(message) }));
}

export function installFakeWebSocket() {
  openSockets.clear();
  globalThis.WebSocket = FakeWebSocket;
}
