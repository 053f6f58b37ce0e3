import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconBadge } from '@/components/ui/icon-badge';
import { spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import type { Hotel } from '@/store/api/generated';

import { listAmenitySymbols } from './amenity-symbols';
import { HotelHeading } from './hotel-heading';
import { PhotoCard } from './photo-card';

const MAX_AMENITY_COUNT = 4;

interface HotelCardProps {
  hotel: Hotel;
  /** The lowest price, of one night or of the searched stay. */
  fromCents: number | null;
  priceUnit: 'night' | 'stay';
  onPress: () => void;
}

export function HotelCard({ hotel, fromCents, priceUnit, onPress }: HotelCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatShortPrice } = useFormat();
  const symbols = listAmenitySymbols(hotel.amenities).slice(0, MAX_AMENITY_COUNT);

  return (
    <PhotoCard photo={hotel.photos[0]} aspectRatio={1.6} onPress={onPress}>
      <HotelHeading hotel={hotel} variant="heading" />
      <View style={styles.footer}>
        <View
          role="img"
          aria-label={symbols.map(({ amenity }) => t(`hotels.amenity.${amenity}`)).join(', ')}
          style={styles.amenities}
        >
          {symbols.map(({ amenity, icon, accent }) => (
            <IconBadge key={amenity} icon={icon} accent={accent} size={32} />
          ))}
        </View>
        {fromCents !== null && (
          <AppText variant="caption" color="textSecondary">
            {`${t('hotels.from')} `}
            <AppText variant="heading" color="link">
              {formatShortPrice(fromCents)}
            </AppText>
            {` ${t(`hotels.priceUnit.${priceUnit}`)}`}
          </AppText>
        )}
      </View>
    </PhotoCard>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  amenities: { flexDirection: 'row', gap: spacing.xs },
});
