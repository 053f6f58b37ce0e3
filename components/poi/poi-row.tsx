import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';

import { FavouriteButton } from '@/components/favourites/favourite-button';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Pill } from '@/components/ui/pill';
import { Touchable } from '@/components/ui/touchable';
import { getRideEligibility } from '@/domain/poi/heights';
import { useIsSingleColumn } from '@/hooks/use-is-narrow';
import { useAppSelector } from '@/hooks/use-store';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import { useWalkMinutes } from '@/hooks/use-walk-minutes';
import type { Poi } from '@/store/api/generated';
import { selectPark } from '@/store/catalogue-slice';

import { getPoiCategoryLabel, getPoiSymbol, joinDetails } from './poi-appearance';
import { PoiPhoto } from './poi-photo';
import { StatusPill } from './status-pill';

export const POI_ROW_HEIGHT = 104;

interface PoiRowProps extends Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  poi: Poi;
  /** For lists that span several parks. */
  isParkShown?: boolean;
  /** Says so when someone this tall may ride only with an adult. */
  riderHeightCm?: number | null;
  /** Defaults to opening the detail screen. */
  onPress?: () => void;
  /** Replaces the heart's default removal. */
  onRemoveFavourite?: () => void;
  /** Rendered inside the card, below the row. */
  footer?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export const PoiRow = memo(function PoiRow({
  poi,
  isParkShown = false,
  riderHeightCm = null,
  onPress,
  onRemoveFavourite,
  footer,
  style,
  ...accessibilityProps
}: PoiRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { accents } = useTheme();
  const isSingleColumn = useIsSingleColumn();
  const navigation = useNavigation();
  const parkName = useAppSelector((state) => selectPark(state, poi.parkId ?? '')?.name);
  const symbol = getPoiSymbol(poi);
  const walkMinutes = useWalkMinutes(poi.id);
  const location = joinDetails([
    isParkShown && parkName,
    poi.zone,
    walkMinutes !== null && t('map.walk', { minutes: walkMinutes }),
  ]);
  const needsAdult =
    riderHeightCm !== null && getRideEligibility(poi, riderHeightCm) === 'accompanied';
  const categoryLabel = getPoiCategoryLabel(poi, t);
  const category = joinDetails([
    categoryLabel === poi.name ? t(`poi.type.${poi.type}`) : categoryLabel,
    poi.minHeightCm ? t('poi.centimetres', { height: poi.minHeightCm }) : null,
  ]);

  return (
    <Card isPadded={false} testID={`poi-row-${poi.id}`} style={style}>
      <Touchable
        {...accessibilityProps}
        onPress={onPress ?? (() => navigation.navigate('PoiDetail', { poiId: poi.id }))}
        style={styles.row}
      >
        {!isSingleColumn && <PoiPhoto poi={poi} style={styles.photo} />}
        <View style={styles.body}>
          <View>
            <AppText variant="label" weight="bold" style={styles.name}>
              {poi.name}
            </AppText>
            <AppText variant="caption" color="textSecondary" style={styles.location}>
              {location}
            </AppText>
          </View>
          <StatusPill
            poi={poi}
            trailing={
              <View style={styles.category}>
                <Icon name={symbol.icon} variant="bold" size={14} color={accents[symbol.accent]} />
                <AppText variant="caption" color="textSecondary" style={styles.categoryLabel}>
                  {category}
                </AppText>
              </View>
            }
          />
          {needsAdult && <Pill icon="family" tone="primary" label={t('poi.withAdult')} />}
        </View>
      </Touchable>
      <View style={styles.corner}>
        <FavouriteButton poi={poi} onRemove={onRemoveFavourite} />
      </View>
      {footer}
    </Card>
  );
});

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { minHeight: POI_ROW_HEIGHT, flexDirection: 'row' },
  photo: { width: '30%' },
  body: { flex: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.md },
  name: { marginRight: spacing.xxl },
  location: { marginRight: spacing.lg },
  category: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 3,
  },
  categoryLabel: { flexShrink: 1 },
  corner: { position: 'absolute', top: spacing.xxs, right: spacing.xxs },
}));
