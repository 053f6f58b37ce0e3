import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BookingsNotice } from '@/components/booking/bookings-notice';
import { useOnlineAction } from '@/components/poi/use-online-action';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import type { Purchase, PurchaseKind } from '@/domain/bookings/purchase';
import { useAppSelector } from '@/hooks/use-store';
import { selectIsPaymentBrowserOpen } from '@/store/payment-slice';

import { CancelPurchaseButton } from './cancel-purchase-button';
import { DeadlinePill, useIsPayable } from './deadline-pill';
import { StatusHeading } from './status-heading';
import { usePaymentPage } from './use-payment-page';

/** A result normally arrives within this time of the payment page closing. */
const EXPECTED_RESULT_DELAY_MS = 5_000;

function CheckingHeading({ canPay }: { canPay: boolean }): ReactElement {
  const { t } = useTranslation();
  const [isDelayed, setIsDelayed] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsDelayed(true), EXPECTED_RESULT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  const delayedPhase = canPay ? 'delayed' : 'overdue';
  const phase = isDelayed ? delayedPhase : 'checking';
  return (
    <StatusHeading
      icon="hourglass"
      accent={isDelayed ? 'violet' : 'blue'}
      title={t(isDelayed ? 'bookings.pending.delayedTitle' : 'bookings.pending.checkingTitle')}
      message={t(`bookings.pending.${phase}`)}
    />
  );
}

interface PendingViewProps {
  kind: PurchaseKind;
  purchase: Purchase;
  children: ReactNode;
}

/** The app cannot tell an abandoned payment from a slow result, so this view serves both. */
export function PendingView({ kind, purchase, children }: PendingViewProps): ReactElement {
  const { t } = useTranslation();
  const isBrowserOpen = useAppSelector(selectIsPaymentBrowserOpen);
  const canPay = useIsPayable(purchase);
  const openPaymentPage = usePaymentPage();
  const runOnline = useOnlineAction();

  return (
    <Screen
      title={t('bookings.payment.title')}
      banner={<BookingsNotice />}
      footer={
        <>
          {canPay && (
            <Button
              label={t('bookings.payment.continue')}
              icon="lock"
              isLoading={isBrowserOpen}
              onPress={() => runOnline(() => openPaymentPage(purchase))}
            />
          )}
          <CancelPurchaseButton kind={kind} purchase={purchase} variant="neutral" />
        </>
      }
    >
      {isBrowserOpen ? (
        <StatusHeading
          icon="card"
          accent="blue"
          title={t('bookings.pending.payingTitle')}
          message={t('bookings.pending.paying')}
        />
      ) : (
        <CheckingHeading canPay={canPay} />
      )}
      <DeadlinePill purchase={purchase} style={styles.deadline} />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ deadline: { alignSelf: 'center' } });
