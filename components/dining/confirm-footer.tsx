import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { PriceFooter } from '@/components/ui/price-footer';
import { getSlotDate, getSlotTime } from '@/domain/dining/slots';
import { useErrorText } from '@/hooks/use-error-text';
import { useFormat } from '@/hooks/use-format';
import { useAppSelector } from '@/hooks/use-store';
import { type ApiError, getErrorCode } from '@/store/api/api-error';
import { selectIsOffline } from '@/store/connectivity-slice';

import type { TableSelection } from './use-table-selection';

interface ConfirmFooterProps {
  selection: TableSelection;
  isSubmitting: boolean;
  /** The ApiError of the latest submission, or null. */
  error: unknown;
  onConfirm: () => void;
  onOpenBooking: (bookingId: string) => void;
}

/** The chosen table and the confirm button, below whatever stopped the latest submission. */
export function ConfirmFooter({
  selection: { date, slot, partySize },
  isSubmitting,
  error,
  onConfirm,
  onOpenBooking,
}: ConfirmFooterProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const getErrorText = useErrorText();
  const isOffline = useAppSelector(selectIsOffline);
  const dateText = date === undefined ? t('dining.form.closed') : formatDate(date);
  const partyText = t('dining.tableFor', { partySize });

  function renderNotice(): ReactElement | null {
    if (isOffline) {
      const message = t('dining.form.offline');
      return <Notice tone="warning" icon="offline" title={t('common.offline')} message={message} />;
    }
    // An `offline` error is over once the connection is back.
    if (!error || getErrorCode(error) === 'offline') return null;
    const bookingId = (error as ApiError).body?.bookingId;
    const action =
      typeof bookingId === 'string'
        ? { label: t('dining.form.viewBooking'), onPress: () => onOpenBooking(bookingId) }
        : undefined;
    return <Notice tone="danger" message={getErrorText(error)} action={action} />;
  }

  return (
    <>
      {renderNotice()}
      <PriceFooter
        price={slot ? getSlotTime(slot) : dateText}
        caption={
          slot ? `${formatDate(getSlotDate(slot))} · ${partyText}` : t('dining.form.chooseTime')
        }
        action={{
          label: t('dining.form.confirm'),
          isLoading: isSubmitting,
          isDisabled: isOffline || !slot,
          onPress: onConfirm,
        }}
      />
    </>
  );
}
