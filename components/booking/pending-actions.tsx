import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CancelPurchaseButton } from '@/components/payment/cancel-purchase-button';
import { DeadlinePill, useIsPayable } from '@/components/payment/deadline-pill';
import { usePaymentPage } from '@/components/payment/use-payment-page';
import { useOnlineAction } from '@/components/poi/use-online-action';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import type { Purchase, PurchaseKind } from '@/domain/bookings/purchase';
import { useOpenBooking } from '@/hooks/use-open-booking';
import { createThemedStyles } from '@/hooks/use-theme';

interface PendingActionsProps {
  kind: PurchaseKind;
  purchase: Purchase;
}

export function PendingActions({ kind, purchase }: PendingActionsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const canPay = useIsPayable(purchase);
  const openBooking = useOpenBooking();
  const openPaymentPage = usePaymentPage();
  const runOnline = useOnlineAction();

  function continuePayment(): void {
    openBooking(kind, purchase.id);
    openPaymentPage(purchase);
  }

  return (
    <View style={styles.actions}>
      {canPay ? (
        <DeadlinePill purchase={purchase} />
      ) : (
        <AppText variant="caption" color="textSecondary">
          {t('bookings.pending.delayedTitle')}
        </AppText>
      )}
      <View style={styles.buttons}>
        {canPay && (
          <Button
            label={t('bookings.payment.continue')}
            size="small"
            style={styles.button}
            onPress={() => runOnline(continuePayment)}
          />
        )}
        <CancelPurchaseButton
          kind={kind}
          purchase={purchase}
          label={t('common.cancel')}
          variant="neutral"
          size="small"
          style={styles.button}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  actions: {
    gap: spacing.md,
    padding: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
}));
