import type { PaymentBrowser } from '@/services/payment-browser';

const CLOSE_CHECK_INTERVAL_MS = 200;

/** Opens the real payment page in a popup. A browser cannot follow the return link: close it. */
export const fakePaymentBrowser: PaymentBrowser = {
  async openPage(url) {
    const popup = window.open(url, '_blank', 'popup,width=390,height=844');
    if (!popup) throw new Error(`The browser blocked the popup for ${url}.`);
    while (!popup.closed) {
      await new Promise((resolve) => setTimeout(resolve, CLOSE_CHECK_INTERVAL_MS));
    }
  },
};
