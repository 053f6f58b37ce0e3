import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '@/components/poi/poi-appearance';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import type { Hotel } from '@/store/api/generated';

interface HotelHeadingProps {
  hotel: Hotel;
  variant: 'display' | 'heading';
}

export function HotelHeading({ hotel, variant }: HotelHeadingProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={styles.heading}>
      <View style={styles.titleRow}>
        <AppText variant={variant} role="heading" style={styles.name}>
          {hotel.name}
        </AppText>
        <View
          accessible
          role="img"
          aria-label={t('hotels.stars', { count: hotel.stars })}
          style={styles.stars}
        >
          {Array.from({ length: hotel.stars }, (_, index) => (
            <Icon key={index} name="star" variant="bold" size={16} color={colors.star} />
          ))}
        </View>
      </View>
      <AppText variant="caption" color="textSecondary">
        {joinDetails([
          hotel.tagline,
          t('hotels.walkToGates', { minutes: hotel.walkMinutesToGates }),
        ])}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xxs },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { flexGrow: 1, flexShrink: 1 },
  stars: { flexDirection: 'row' },
});
