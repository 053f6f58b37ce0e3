import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { KIND_SYMBOLS } from '@/components/booking/booking-appearance';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { SectionHeader } from '@/components/ui/section-header';
import { spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import type { DeletionPreviewItem } from '@/store/api/generated';

const OUTCOME_TONES = { refunded: 'success', cancelled: 'neutral', kept: 'warning' } as const;

/** The upcoming bookings, each with what deleting the account does to it. */
export function DeletionPreview({ items }: { items: DeletionPreviewItem[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatPrice } = useFormat();

  if (items.length === 0) {
    return <Notice tone="success" message={t('account.deletion.noBookings')} />;
  }
  return (
    <>
      <SectionHeader title={t('account.deletion.upcoming')} />
      {items.map(({ kind, name, outcome, reference, refundCents, startsOn }) => (
        <Card key={reference} isPadded={false}>
          <ListRow
            {...KIND_SYMBOLS[kind]}
            title={name}
            subtitle={`${t(`account.deletion.kind.${kind}`)} · ${formatDate(startsOn, 'long')}`}
          />
          <Notice
            tone={OUTCOME_TONES[outcome]}
            message={t(`account.deletion.outcome.${outcome}`, {
              amount: formatPrice(refundCents),
              reference,
            })}
            style={styles.outcome}
          />
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  outcome: { marginHorizontal: spacing.md, marginBottom: spacing.md },
});
