import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCancellation } from '@/components/booking/use-cancellation';
import { Button, type ButtonProps } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { showToast } from '@/components/ui/toast';
import { getPurchaseState, type Purchase, type PurchaseKind } from '@/domain/bookings/purchase';
import { useFormat } from '@/hooks/use-format';
import { useAppDispatch } from '@/hooks/use-store';
import { cancelPurchase } from '@/store/purchase-thunks';

interface CancelPurchaseButtonProps extends Partial<Omit<ButtonProps, 'onPress'>> {
  kind: PurchaseKind;
  purchase: Purchase;
}

/** Cancels after a confirmation: with a refund if the purchase is paid, else by releasing it. */
export function CancelPurchaseButton({
  kind,
  purchase,
  ...buttonProps
}: CancelPurchaseButtonProps): ReactElement {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const dispatch = useAppDispatch();
  const mode = getPurchaseState(purchase) === 'confirmed' ? 'refund' : 'release';
  const { requestConfirmation, sheetProps } = useCancellation(async () => {
    await dispatch(cancelPurchase(kind, purchase.id));
    if (mode === 'release') showToast({ tone: 'success', message: t('bookings.cancel.done') });
  });

  return (
    <>
      <Button
        label={t(`bookings.cancel.${mode}.action`)}
        variant="dangerOutline"
        {...buttonProps}
        onPress={requestConfirmation}
      />
      <ConfirmSheet
        {...sheetProps}
        isDestructive
        title={t('bookings.cancel.title')}
        message={t(`bookings.cancel.${mode}.${kind}`, { total: formatPrice(purchase.totalCents) })}
        confirmLabel={t(`bookings.cancel.${mode}.confirm`)}
        cancelLabel={t('bookings.cancel.keep')}
      />
    </>
  );
}
