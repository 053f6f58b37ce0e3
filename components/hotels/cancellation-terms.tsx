import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { getResortDate, getResortTime } from '@/domain/resort-time';
import { useFormat } from '@/hooks/use-format';
import type { RoomOffer } from '@/store/api/generated';

export function CancellationTerms({ offer }: { offer: RoomOffer }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();

  if (offer.cancellableUntil === null) {
    return <Notice tone="warning" message={t('hotels.nonRefundable')} />;
  }
  const deadline = Date.parse(offer.cancellableUntil);
  const message = t('bookings.terms.until', {
    date: formatDate(getResortDate(deadline)),
    time: getResortTime(deadline),
  });
  return <Notice tone="success" message={message} />;
}
