import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { PriceFooter } from '@/components/ui/price-footer';
import { useFormat } from '@/hooks/use-format';
import { createThemedStyles } from '@/hooks/use-theme';
import type { RoomOffer, RoomType } from '@/store/api/generated';

import { NightPrices } from './night-prices';
import { RoomCard } from './room-card';

const LOW_STOCK_COUNT = 3;

interface RoomOfferCardProps {
  offer: RoomOffer;
  roomType: RoomType;
  onSelect: () => void;
}

export function RoomOfferCard({ offer, roomType, onSelect }: RoomOfferCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const styles = useStyles();

  return (
    <RoomCard roomType={roomType}>
      <View style={styles.nights}>
        <NightPrices nights={offer.nights} />
      </View>
      {offer.remainingCount <= LOW_STOCK_COUNT && (
        <AppText variant="caption" weight="semibold" color="warning">
          {t('hotels.roomsLeft', { count: offer.remainingCount })}
        </AppText>
      )}
      <PriceFooter
        price={formatPrice(offer.totalCents)}
        caption={t('hotels.nightCount', { count: offer.nights.length })}
        action={{ label: t('hotels.chooseRoom'), onPress: onSelect }}
      />
    </RoomCard>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  nights: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.panel,
  },
}));
