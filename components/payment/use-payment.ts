import { useState } from 'react';

import type { Purchase, PurchaseKind, PurchaseSelection } from '@/domain/bookings/purchase';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useOpenBooking } from '@/hooks/use-open-booking';
import { useOpenTab } from '@/hooks/use-open-tab';
import { useRequireSignIn } from '@/hooks/use-require-sign-in';
import { useAppDispatch } from '@/hooks/use-store';
import { refreshProfile } from '@/store/account-thunks';
import { type ApiError, getErrorCode } from '@/store/api/api-error';
import { createPurchase, retryPurchase } from '@/store/purchase-thunks';

import { usePaymentPage } from './use-payment-page';

export interface PriceChange {
  previousCents: number;
  currentCents: number;
}

export interface Payment {
  /** The amount on the pay button. No other amount can be charged. */
  totalCents: number;
  priceChange: PriceChange | null;
  isSubmitting: boolean;
  /** The ApiError of the latest submission, unless it was a price change. */
  error: unknown;
  /** Reserves `selection`, leaves the checkout for the purchase's screen and opens the payment page. */
  purchaseSelection(selection: PurchaseSelection): void;
  /** Reserves a failed purchase again and opens the payment page. */
  retryPayment(kind: PurchaseKind, id: string): void;
}

/** The purchase flow of tickets and stays. `displayedCents` is the total that the screen shows. */
export function usePayment(displayedCents: number): Payment {
  const dispatch = useAppDispatch();
  const requireSignIn = useRequireSignIn();
  const openTab = useOpenTab();
  const openBooking = useOpenBooking();
  const openPaymentPage = usePaymentPage();
  const { run, isRunning, error } = useAsyncAction();
  const [priceChange, setPriceChange] = useState<PriceChange | null>(null);
  const totalCents = priceChange?.currentCents ?? displayedCents;

  async function reserveAndPay(reserve: () => Promise<Purchase>): Promise<void> {
    try {
      openPaymentPage(await reserve());
    } catch (reserveError) {
      if (getErrorCode(reserveError) !== 'price_changed') throw reserveError;
      const currentCents = Number((reserveError as ApiError).body?.totalCents);
      setPriceChange({ previousCents: totalCents, currentCents });
    }
  }

  function submitPayment(reserve: () => Promise<Purchase>): void {
    void requireSignIn(() => run(() => reserveAndPay(reserve)));
  }

  return {
    totalCents,
    priceChange,
    isSubmitting: isRunning,
    error,
    purchaseSelection: (selection) =>
      submitPayment(async () => {
        const purchase = await dispatch(createPurchase(selection, totalCents));
        // The server saves a stay's guest name to an empty profile.
        if (selection.kind === 'hotel') void dispatch(refreshProfile());
        openTab('Bookings');
        openBooking(selection.kind, purchase.id);
        return purchase;
      }),
    retryPayment: (kind, id) => submitPayment(() => dispatch(retryPurchase(kind, id, totalCents))),
  };
}
