import type { NetworkStatus } from '@/services/network-status';

const NETWORK_EVENTS = ['online', 'offline'];

/** Follows the browser. The `preview:offline` item keeps airplane mode on across a reload. */
export const fakeNetworkStatus: NetworkStatus = {
  subscribe(listener) {
    const notifyListener = () =>
      listener(navigator.onLine && localStorage.getItem('preview:offline') !== 'true');
    notifyListener();
    NETWORK_EVENTS.forEach((name) => window.addEventListener(name, notifyListener));
    return () => NETWORK_EVENTS.forEach((name) => window.removeEventListener(name, notifyListener));
  },
};
