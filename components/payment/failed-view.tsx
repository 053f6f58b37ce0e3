import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonAction } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import type { Purchase, PurchaseKind } from '@/domain/bookings/purchase';

import { CancelPurchaseButton } from './cancel-purchase-button';
import { PayFooter } from './pay-footer';
import { StatusHeading } from './status-heading';
import { usePayment } from './use-payment';

interface FailedViewProps {
  kind: PurchaseKind;
  purchase: Purchase;
  restartAction: ButtonAction;
  children: ReactNode;
}

export function FailedView({
  kind,
  purchase,
  restartAction,
  children,
}: FailedViewProps): ReactElement {
  const { t } = useTranslation();
  const payment = usePayment(purchase.totalCents);
  const isUnconfirmed = purchase.failureReason === 'unconfirmed';

  return (
    <Screen
      title={t('bookings.payment.title')}
      footer={
        <>
          <PayFooter
            payment={payment}
            label={t('bookings.payment.retry')}
            onPay={() => payment.retryPayment(kind, purchase.id)}
          />
          <Button {...restartAction} variant="text" />
        </>
      }
    >
      <StatusHeading
        icon={isUnconfirmed ? 'hourglass' : 'card'}
        accent={isUnconfirmed ? 'violet' : 'orange'}
        title={t(isUnconfirmed ? 'bookings.pending.delayedTitle' : 'bookings.status.failed')}
        message={t([
          `bookings.reason.${purchase.failureReason ?? 'declined'}`,
          'bookings.reason.otherFailure',
        ])}
      />
      {children}
      <CancelPurchaseButton kind={kind} purchase={purchase} variant="neutral" />
    </Screen>
  );
}
