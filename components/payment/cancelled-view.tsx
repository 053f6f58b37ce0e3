import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonAction } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { getPurchaseState, type Purchase } from '@/domain/bookings/purchase';
import { useFormat } from '@/hooks/use-format';

import { StatusHeading } from './status-heading';

interface CancelledViewProps {
  title: string;
  purchase: Purchase;
  restartAction: ButtonAction;
  children: ReactNode;
}

export function CancelledView({
  title,
  purchase,
  restartAction,
  children,
}: CancelledViewProps): ReactElement {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const isRefunded = getPurchaseState(purchase) === 'refunded';
  const reasonText = t([
    `bookings.reason.${purchase.failureReason ?? 'cancelled'}`,
    'bookings.reason.otherCancellation',
  ]);
  const moneyText = isRefunded
    ? t('bookings.cancelled.refund', { total: formatPrice(purchase.refundedCents) })
    : t('bookings.cancelled.noCharge');

  return (
    <Screen title={title} footer={<Button {...restartAction} />}>
      <StatusHeading
        icon={isRefunded ? 'undo' : 'close'}
        accent={isRefunded ? 'teal' : 'slate'}
        title={t(isRefunded ? 'bookings.cancelled.refundTitle' : 'bookings.cancel.done')}
        message={`${reasonText} ${moneyText}`}
      />
      {children}
    </Screen>
  );
}
