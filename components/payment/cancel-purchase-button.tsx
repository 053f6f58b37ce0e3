import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOnlineAction } from '@/components/poi/use-online-action';
import { Button, type ButtonProps } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { showToast } from '@/components/ui/toast';
import { getPurchaseState, type Purchase, type PurchaseKind } from '@/domain/bookings/purchase';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useErrorText } from '@/hooks/use-error-text';
import { useFormat } from '@/hooks/use-format';
import { useRequireSignIn } from '@/hooks/use-require-sign-in';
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
  const getErrorText = useErrorText();
  const dispatch = useAppDispatch();
  const requireSignIn = useRequireSignIn();
  const runOnline = useOnlineAction();
  const { run, isRunning, error, clearError } = useAsyncAction();
  const [isConfirming, setIsConfirming] = useState(false);
  const mode = getPurchaseState(purchase) === 'confirmed' ? 'refund' : 'release';

  function openSheet(): void {
    clearError();
    setIsConfirming(true);
  }

  async function confirmCancellation(): Promise<void> {
    if (!(await run(() => dispatch(cancelPurchase(kind, purchase.id))))) return;
    setIsConfirming(false);
    if (mode === 'release') showToast({ tone: 'success', message: t('bookings.cancel.done') });
  }

  return (
    <>
      <Button
        label={t(`bookings.cancel.${mode}.action`)}
        variant="dangerOutline"
        {...buttonProps}
        onPress={() => runOnline(() => void requireSignIn(openSheet))}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        isDestructive
        isLoading={isRunning}
        title={t('bookings.cancel.title')}
        message={t(`bookings.cancel.${mode}.${kind}`, { total: formatPrice(purchase.totalCents) })}
        confirmLabel={t(`bookings.cancel.${mode}.confirm`)}
        cancelLabel={t('bookings.cancel.keep')}
        error={error ? getErrorText(error) : undefined}
        onConfirm={confirmCancellation}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
