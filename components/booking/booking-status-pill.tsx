import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui/pill';
import type { BookingStatus } from '@/domain/bookings/summary';

import { STATUS_TONES } from './booking-appearance';

export function BookingStatusPill({ status }: { status: BookingStatus }): ReactElement {
  const { t } = useTranslation();
  return <Pill label={t(`bookings.status.${status}`)} tone={STATUS_TONES[status]} />;
}
