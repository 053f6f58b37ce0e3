import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { PageDots } from '@/components/ui/page-dots';
import { Photo } from '@/components/ui/photo';
import { Touchable } from '@/components/ui/touchable';
import { radius, spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useAppSelector } from '@/hooks/use-store';
import { selectActivePromotions } from '@/store/poi-selectors';

export const BANNER_HEIGHT = 208;

/** The visible part of the next banner. */
const PEEK_WIDTH = 28;

/** Each banner opens Promotions at that offer, where its terms and target are. */
export function PromotionCarousel(): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const promotions = useAppSelector(selectActivePromotions);
  const width =
    useWindowDimensions().width - 2 * spacing.gutter - (promotions.length > 1 ? PEEK_WIDTH : 0);
  const interval = width + spacing.sm;
  const [activeIndex, setActiveIndex] = useState(0);

  if (promotions.length === 0) return null;

  return (
    <View style={styles.carousel}>
      <ScrollView
        horizontal
        disableIntervalMomentum
        decelerationRate="fast"
        snapToInterval={interval}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={(event) =>
          setActiveIndex(Math.round(event.nativeEvent.contentOffset.x / interval))
        }
        contentContainerStyle={styles.banners}
      >
        {promotions.map((promotion) => (
          <Touchable
            key={promotion.id}
            onPress={() => navigation.navigate('Promotions', { promotionId: promotion.id })}
          >
            <Photo path={promotion.imageUrl} hasScrim style={[styles.banner, { width }]}>
              <AppText variant="title" color="white" numberOfLines={2}>
                {promotion.title}
              </AppText>
              <AppText variant="caption" color="white">
                {t('home.promotions.until', { date: formatDate(promotion.validTo, 'dayMonth') })}
              </AppText>
            </Photo>
          </Touchable>
        ))}
      </ScrollView>
      <PageDots count={promotions.length} activeIndex={activeIndex} />
    </View>
  );
}

const styles = StyleSheet.create({
  carousel: { gap: spacing.sm, marginHorizontal: -spacing.gutter, marginBottom: -spacing.xs },
  banners: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  banner: {
    flexGrow: 1,
    minHeight: BANNER_HEIGHT,
    justifyContent: 'flex-end',
    padding: 14,
    borderRadius: radius.image,
  },
});
