import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { spacing } from '@/constants/theme';
import type { ItineraryStop } from '@/domain/itinerary/types';
import { useFontScale } from '@/hooks/use-font-scale';
import { useTheme } from '@/hooks/use-theme';

import { StopPhoto } from './stop-photo';
import { useStopDetails } from './use-stop-details';

/** In points at the default text size. With less room, `trailing` moves below the texts. */
const MIN_TEXT_WIDTH = 110;

interface StopCardProps {
  stop: ItineraryStop;
  date: string;
  /** Replaces the stop's own description. */
  caption?: string;
  /** Beside the texts, or below them when the row is narrow. */
  trailing?: ReactNode;
}

export function StopCard({ stop, date, caption, trailing }: StopCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fontScale = useFontScale();
  const details = useStopDetails(stop, date);
  const isStarred = stop.isRequired && (stop.kind === 'ride' || stop.kind === 'show');

  return (
    <Card isPadded={false} onPress={details.openDetails} style={styles.card}>
      <StopPhoto poi={details.poi} />
      <View style={styles.body}>
        <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <View style={styles.nameRow}>
            <AppText variant="label" style={styles.name}>
              {details.name}
            </AppText>
            {isStarred && (
              <View role="img" aria-label={t('itinerary.mustDo')}>
                <Icon name="star" variant="bold" size={14} color={colors.star} />
              </View>
            )}
          </View>
          <AppText variant="caption" color="textSecondary">
            {caption ?? details.caption}
          </AppText>
        </View>
        {trailing ? <View>{trailing}</View> : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.sm,
  },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  texts: { flexGrow: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
});
