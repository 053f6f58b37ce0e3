import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useErrorText } from '@/hooks/use-error-text';
import { useFormat } from '@/hooks/use-format';
import { useOpenTab } from '@/hooks/use-open-tab';
import { useAppSelector } from '@/hooks/use-store';
import { getErrorCode } from '@/store/api/api-error';
import { selectIsOffline } from '@/store/connectivity-slice';

import type { Payment } from './use-payment';

function PaymentNotice({ payment }: { payment: Payment }): ReactElement | null {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const getErrorText = useErrorText();
  const openTab = useOpenTab();
  const { error, priceChange } = payment;

  // An `offline` error is over once this is shown again.
  if (error && getErrorCode(error) !== 'offline') {
    const action =
      getErrorCode(error) === 'too_many_pending_purchases'
        ? { label: t('bookings.title'), onPress: () => openTab('Bookings') }
        : undefined;
    return <Notice tone="danger" message={getErrorText(error)} action={action} />;
  }
  if (!priceChange) return null;
  return (
    <Notice
      tone="warning"
      icon="tag"
      title={t('errors.price_changed')}
      message={t('bookings.payment.priceChange', {
        previous: formatPrice(priceChange.previousCents),
        current: formatPrice(priceChange.currentCents),
      })}
    />
  );
}

interface PayFooterProps {
  payment: Payment;
  /** Replaces the default label, which is "Pay" and the total. */
  label?: string;
  onPay: () => void;
}

/** A screen's footer: the pay button, below whatever stopped the latest submission. */
export function PayFooter({ payment, label, onPay }: PayFooterProps): ReactElement {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const isOffline = useAppSelector(selectIsOffline);
  const payLabel = t('bookings.payment.pay', { total: formatPrice(payment.totalCents) });

  return (
    <>
      {isOffline ? (
        <Notice
          tone="warning"
          icon="offline"
          title={t('common.offline')}
          message={t('bookings.payment.offline')}
        />
      ) : (
        <PaymentNotice payment={payment} />
      )}
      <Button
        label={payment.priceChange ? payLabel : (label ?? payLabel)}
        icon="lock"
        isLoading={payment.isSubmitting}
        isDisabled={isOffline}
        onPress={onPay}
      />
    </>
  );
}
