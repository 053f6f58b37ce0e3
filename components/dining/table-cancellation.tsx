import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCancellation } from '@/components/booking/use-cancellation';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Notice } from '@/components/ui/notice';
import { isTableCancellable } from '@/domain/dining/bookings';
import { getSlotDate, getSlotTime } from '@/domain/dining/slots';
import { getResortDate, getResortTime } from '@/domain/resort-time';
import { useFormat } from '@/hooks/use-format';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import type { TableBooking } from '@/store/api/generated';
import { selectNow } from '@/store/clock-slice';
import { cancelTable } from '@/store/dining-thunks';

/** Offers to cancel a confirmed table, with the deadline, or says why that is not possible. */
export function TableCancellation({ booking }: { booking: TableBooking }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatDate } = useFormat();
  const dispatch = useAppDispatch();
  const { requestConfirmation, sheetProps } = useCancellation(() =>
    dispatch(cancelTable(booking.id)),
  );
  const isCancellable = useAppSelector((state) => isTableCancellable(booking, selectNow(state)));
  const deadline = Date.parse(booking.cancellableUntil);

  if (!isCancellable) {
    return (
      <Notice
        tone="warning"
        icon="clock"
        title={t('dining.cancel.closedTitle')}
        message={t('dining.cancel.closed')}
        action={{ label: t('dining.cancel.contact'), onPress: () => navigate('Help') }}
      />
    );
  }
  return (
    <>
      <Button
        label={t('dining.cancel.action')}
        variant="dangerOutline"
        onPress={requestConfirmation}
      />
      <AppText variant="caption" color="textSecondary" align="center">
        {t('bookings.terms.until', {
          date: formatDate(getResortDate(deadline)),
          time: getResortTime(deadline),
        })}
      </AppText>
      <ConfirmSheet
        {...sheetProps}
        isDestructive
        title={t('bookings.cancel.title')}
        message={t('dining.cancel.message', {
          name: booking.restaurantName,
          date: formatDate(getSlotDate(booking), 'long'),
          time: getSlotTime(booking),
        })}
        confirmLabel={t('bookings.cancel.release.confirm')}
        cancelLabel={t('bookings.cancel.keep')}
      />
    </>
  );
}
