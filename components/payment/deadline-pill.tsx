import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Pill } from '@/components/ui/pill';
import { isPayable, type Purchase } from '@/domain/bookings/purchase';
import { getResortTime } from '@/domain/resort-time';
import { useAppSelector } from '@/hooks/use-store';
import { selectNow } from '@/store/clock-slice';

export function useIsPayable(purchase: Purchase): boolean {
  return useAppSelector((state) => isPayable(purchase, selectNow(state)));
}

interface DeadlinePillProps {
  purchase: Purchase;
  style?: StyleProp<ViewStyle>;
}

export function DeadlinePill({ purchase, style }: DeadlinePillProps): ReactElement | null {
  const { t } = useTranslation();
  const canPay = useIsPayable(purchase);
  if (!canPay || purchase.paymentDeadline === null) return null;

  const time = getResortTime(Date.parse(purchase.paymentDeadline));
  return (
    <Pill
      tone="warning"
      icon="clock"
      label={t('bookings.payment.deadline', { time })}
      style={style}
    />
  );
}
