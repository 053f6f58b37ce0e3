import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/toast';
import type { Purchase } from '@/domain/bookings/purchase';
import { useAppDispatch } from '@/hooks/use-store';
import { openPaymentPage } from '@/store/purchase-thunks';

/** Returns a function that opens the payment page of a pending purchase. */
export function usePaymentPage(): (purchase: Purchase) => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  return (purchase) => {
    dispatch(openPaymentPage(purchase)).catch(() =>
      showToast({ tone: 'danger', message: t('bookings.payment.pageFailed') }),
    );
  };
}
