import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconBadge } from '@/components/ui/icon-badge';
import { Photo } from '@/components/ui/photo';
import { Touchable } from '@/components/ui/touchable';
import { radius, spacing } from '@/constants/theme';
import type { PurchaseKind } from '@/domain/bookings/purchase';
import type { BookingSummary } from '@/domain/bookings/summary';
import { useOpenBooking } from '@/hooks/use-open-booking';
import { useTheme } from '@/hooks/use-theme';

import { KIND_SYMBOLS } from './booking-appearance';
import { BookingStatusPill } from './booking-status-pill';
import { PendingActions } from './pending-actions';

export function BookingCard({ summary }: { summary: BookingSummary }): ReactElement {
  const { colors } = useTheme();
  const openBooking = useOpenBooking();
  const { kind, purchase, status } = summary;

  return (
    <Card isPadded={false}>
      <Touchable onPress={() => openBooking(kind, summary.id)} style={styles.row}>
        <Photo path={summary.photo} size="small" style={styles.photo}>
          <IconBadge {...KIND_SYMBOLS[kind]} size={32} />
        </Photo>
        <View style={styles.texts}>
          <AppText variant="caption" weight="semibold" color="link">
            {summary.dateText}
          </AppText>
          <AppText variant="heading">{summary.title}</AppText>
          <AppText variant="caption" color="textSecondary" style={styles.detail}>
            {summary.detailText}
          </AppText>
          <BookingStatusPill status={status} />
        </View>
        <Icon name="chevronRight" size={20} color={colors.textSecondary} />
      </Touchable>
      {purchase && status === 'pending' && (
        // The list recycles cards, and an open confirmation must not pass to another booking.
        <PendingActions key={purchase.id} kind={kind as PurchaseKind} purchase={purchase} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.sm },
  photo: {
    alignSelf: 'stretch',
    width: 96,
    minHeight: 104,
    justifyContent: 'flex-end',
    alignItems: 'flex-start',
    padding: spacing.xs,
    borderRadius: radius.md,
  },
  texts: { flex: 1, paddingVertical: spacing.xs },
  detail: { marginBottom: spacing.sm },
});
