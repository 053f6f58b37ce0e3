import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FilterButton } from '@/components/explore/filter-button';
import { NoMatchNotice } from '@/components/explore/no-match-notice';
import { TypeChipRow } from '@/components/explore/type-chip-row';
import { ConnectionBanner } from '@/components/poi/connection-banner';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { PinnedBar } from '@/components/ui/pinned-bar';
import { maxFontScales, spacing } from '@/constants/theme';
import { useAppSelector } from '@/hooks/use-store';
import type { Park } from '@/store/api/generated';
import { selectActiveNotices, selectFilteredParkPois } from '@/store/poi-selectors';

import { LocationBanner } from './location-banner';
import { ParkPicker } from './park-picker';

/** In points at the default text size. Below it, the banners and a card would hide the whole map. */
const MIN_FULL_HEIGHT = 700;

interface MapHeaderProps {
  park: Park;
  /** The POI that the AR view points to. */
  selectedPoiId?: string;
  /** A route hides the filtered pins, so the chips give way to the map. */
  hasRoute: boolean;
  hasCard: boolean;
  onParkChange: (park: Park) => void;
}

/** The controls and banners that float over the top of the map. */
export function MapHeader({
  park,
  selectedPoiId,
  hasRoute,
  hasCard,
  onParkChange,
}: MapHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  const { height, fontScale } = useWindowDimensions();
  const isCompact = hasCard && height / Math.min(fontScale, maxFontScales.pinned) < MIN_FULL_HEIGHT;
  const hasMatches = useAppSelector((state) => selectFilteredParkPois(state).length > 0);
  const notices = useAppSelector(selectActiveNotices).filter(
    (notice) => notice.parkId === null || notice.parkId === park.id,
  );

  return (
    <PinnedBar style={[styles.header, { paddingTop }]}>
      <View style={styles.controls}>
        <ParkPicker park={park} onChange={onParkChange} />
        <FilterButton variant="floating" />
        <IconButton
          icon="camera"
          variant="floating"
          label={t('map.openAr')}
          onPress={() => navigation.navigate('Ar', { poiId: selectedPoiId })}
        />
      </View>
      {!isCompact && (
        <>
          {!hasRoute && <TypeChipRow />}
          <ConnectionBanner />
          <View style={styles.banners}>
            {notices.map((notice) => (
              <Notice key={notice.id} tone="warning" icon="bell" message={notice.text} />
            ))}
            <LocationBanner />
            {!hasMatches && !hasRoute && <NoMatchNotice message={t('map.noMatches')} />}
          </View>
        </>
      )}
    </PinnedBar>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, pointerEvents: 'box-none' },
  controls: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.gutter },
  banners: { gap: spacing.sm, paddingHorizontal: spacing.gutter, pointerEvents: 'box-none' },
});
