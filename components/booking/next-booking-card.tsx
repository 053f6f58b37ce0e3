import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { findNextBooking } from '@/domain/bookings/summary';
import { useOpenBooking } from '@/hooks/use-open-booking';
import { useAppSelector } from '@/hooks/use-store';
import { selectNow } from '@/store/clock-slice';

import { KIND_SYMBOLS } from './booking-appearance';
import { useBookingSummaries } from './use-booking-summaries';

export function NextBookingCard(): ReactElement | null {
  const { t } = useTranslation();
  const openBooking = useOpenBooking();
  const summaries = useBookingSummaries();
  const summary = useAppSelector((state) => findNextBooking(summaries, selectNow(state)));
  if (!summary) return null;

  const detailText =
    summary.status === 'pending' ? t('bookings.status.pending') : summary.detailText;
  return (
    <Card variant="tinted" isPadded={false} testID="next-booking">
      <ListRow
        {...KIND_SYMBOLS[summary.kind]}
        title={summary.title}
        subtitle={`${summary.dateText} · ${detailText}`}
        onPress={() => openBooking(summary.kind, summary.id)}
      />
    </Card>
  );
}
