import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Photo } from '@/components/ui/photo';
import { Pill } from '@/components/ui/pill';
import { radius, spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import type { Promotion } from '@/store/api/generated';

import { usePromotionAction } from './use-promotion-action';

export function PromotionCard({ promotion }: { promotion: Promotion }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const action = usePromotionAction(promotion);
  const validity = t('home.promotions.validity', {
    from: formatDate(promotion.validFrom, 'dayMonth'),
    to: formatDate(promotion.validTo, 'dayMonthYear'),
  });

  return (
    <Card isPadded={false} testID={`promotion-${promotion.id}`} style={styles.card}>
      <Photo path={promotion.imageUrl} style={styles.photo} />
      <View style={styles.body}>
        <AppText variant="heading" role="heading">
          {promotion.title}
        </AppText>
        <AppText color="textSecondary">{promotion.body}</AppText>
        <Pill icon="calendar" tone="success" label={validity} />
        {action && <Button {...action} size="small" style={styles.action} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.image },
  photo: { aspectRatio: 3 / 2 },
  body: { gap: spacing.sm, padding: spacing.lg },
  action: { marginTop: spacing.sm },
});
