import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconBadge } from '@/components/ui/icon-badge';
import { Photo } from '@/components/ui/photo';
import { Pill } from '@/components/ui/pill';
import { Touchable } from '@/components/ui/touchable';
import { radius, spacing } from '@/constants/theme';
import type { PurchaseKind } from '@/domain/bookings/purchase';
import { type BookingSummary, isValidOnDate } from '@/domain/bookings/summary';
import { useIsSingleColumn } from '@/hooks/use-is-narrow';
import { useOpenBooking } from '@/hooks/use-open-booking';
import { useAppSelector } from '@/hooks/use-store';
import { useTheme } from '@/hooks/use-theme';
import { selectToday } from '@/store/clock-slice';

import { KIND_SYMBOLS } from './booking-appearance';
import { BookingStatusPill } from './booking-status-pill';
import { PendingActions } from './pending-actions';

export function BookingCard({ summary }: { summary: BookingSummary }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isSingleColumn = useIsSingleColumn();
  const openBooking = useOpenBooking();
  const { kind, purchase, status } = summary;
  const isToday = useAppSelector((state) => isValidOnDate(summary, selectToday(state)));

  return (
    <Card isPadded={false}>
      <Touchable onPress={() => openBooking(kind, summary.id)} style={styles.row}>
        {!isSingleColumn && (
          <Photo path={summary.photo} size="small" style={styles.photo}>
            <View style={[styles.badge, { backgroundColor: colors.surface }]}>
              <IconBadge {...KIND_SYMBOLS[kind]} size={28} />
            </View>
          </Photo>
        )}
        <View style={[styles.texts, isSingleColumn && styles.insetTexts]}>
          <AppText variant="caption" weight="semibold" color="link">
            {summary.dateText}
          </AppText>
          <AppText variant="heading">{summary.title}</AppText>
          <AppText variant="caption" color="textSecondary" style={styles.detail}>
            {summary.detailText}
          </AppText>
          <View style={styles.pills}>
            <BookingStatusPill status={status} />
            {isToday && <Pill tone="primary" label={t('bookings.today')} />}
          </View>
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
  badge: { padding: spacing.xxs, borderRadius: radius.full },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  texts: { flex: 1, paddingVertical: spacing.xs },
  insetTexts: { paddingLeft: spacing.xs },
  detail: { marginBottom: spacing.sm },
});
