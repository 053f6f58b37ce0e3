import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Notice } from '@/components/ui/notice';
import {
  isWithinCancellationPeriod,
  type Purchase,
  type PurchaseKind,
} from '@/domain/bookings/purchase';
import { getResortDate, getResortTime } from '@/domain/resort-time';
import { useFormat } from '@/hooks/use-format';
import { useAppSelector } from '@/hooks/use-store';
import { selectNow } from '@/store/clock-slice';

import { CancelPurchaseButton } from './cancel-purchase-button';

interface RefundTermsProps {
  kind: PurchaseKind;
  purchase: Purchase;
}

/** Offers to cancel a confirmed purchase, with the deadline, or says why that is not possible. */
export function RefundTerms({ kind, purchase }: RefundTermsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatPrice } = useFormat();
  const isCancellable = useAppSelector((state) =>
    isWithinCancellationPeriod(purchase, selectNow(state)),
  );

  function getTermsText(): string {
    if (purchase.cancellableUntil === null) return t('bookings.terms.used');
    if (!isCancellable) return t(`bookings.terms.ended.${kind}`);
    const deadline = Date.parse(purchase.cancellableUntil);
    return t('bookings.terms.until', {
      date: formatDate(getResortDate(deadline)),
      time: getResortTime(deadline),
    });
  }

  return (
    <>
      {purchase.refundedCents > 0 && (
        <Notice
          message={t('bookings.terms.extraCharge', { total: formatPrice(purchase.refundedCents) })}
        />
      )}
      {isCancellable && <CancelPurchaseButton kind={kind} purchase={purchase} />}
      <AppText variant="caption" color="textSecondary" align="center">
        {getTermsText()}
      </AppText>
    </>
  );
}
