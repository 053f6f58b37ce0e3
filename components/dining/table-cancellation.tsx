import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOnlineAction } from '@/components/poi/use-online-action';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Notice } from '@/components/ui/notice';
import { isTableCancellable } from '@/domain/dining/bookings';
import { getSlotDate, getSlotTime } from '@/domain/dining/slots';
import { getResortDate, getResortTime } from '@/domain/resort-time';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useErrorText } from '@/hooks/use-error-text';
import { useFormat } from '@/hooks/use-format';
import { useRequireSignIn } from '@/hooks/use-require-sign-in';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import type { TableBooking } from '@/store/api/generated';
import { selectNow } from '@/store/clock-slice';
import { cancelTable } from '@/store/dining-thunks';

/** Offers to cancel a confirmed table, with the deadline, or says why that is not possible. */
export function TableCancellation({ booking }: { booking: TableBooking }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatDate } = useFormat();
  const getErrorText = useErrorText();
  const dispatch = useAppDispatch();
  const requireSignIn = useRequireSignIn();
  const runOnline = useOnlineAction();
  const { run, isRunning, error, clearError } = useAsyncAction();
  const [isConfirming, setIsConfirming] = useState(false);
  const isCancellable = useAppSelector((state) => isTableCancellable(booking, selectNow(state)));
  const deadline = Date.parse(booking.cancellableUntil);

  function openSheet(): void {
    clearError();
    setIsConfirming(true);
  }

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
        onPress={() => runOnline(() => void requireSignIn(openSheet))}
      />
      <AppText variant="caption" color="textSecondary" align="center">
        {t('bookings.terms.until', {
          date: formatDate(getResortDate(deadline)),
          time: getResortTime(deadline),
        })}
      </AppText>
      <ConfirmSheet
        isOpen={isConfirming}
        isDestructive
        isLoading={isRunning}
        title={t('bookings.cancel.title')}
        message={t('dining.cancel.message', {
          name: booking.restaurantName,
          date: formatDate(getSlotDate(booking), 'long'),
          time: getSlotTime(booking),
        })}
        confirmLabel={t('bookings.cancel.release.confirm')}
        cancelLabel={t('bookings.cancel.keep')}
        error={error ? getErrorText(error) : undefined}
        onConfirm={() => void run(() => dispatch(cancelTable(booking.id)))}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
