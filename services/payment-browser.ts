import { openAuthSessionAsync } from 'expo-web-browser';

import { DEEP_LINK_PREFIX } from '@/constants/config';
import { PAYMENT_RESULT_PATH } from '@/domain/bookings/payment-link';

export interface PaymentBrowser {
  /**
   * Resolves when the page has closed, and rejects if it cannot open. How it closed says nothing
   * about the payment: Android can report `dismiss` after a success.
   */
  openPage(url: string): Promise<void>;
}

export const paymentBrowser: PaymentBrowser = {
  async openPage(url) {
    // Unlike openBrowserAsync, this waits for the page to close on Android too. An ephemeral
    // session skips the iOS prompt about signing in to the site.
    await openAuthSessionAsync(url, `${DEEP_LINK_PREFIX}${PAYMENT_RESULT_PATH}`, {
      preferEphemeralSession: true,
    });
  },
};
