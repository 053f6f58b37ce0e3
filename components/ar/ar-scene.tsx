import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FilterButton } from '@/components/explore/filter-button';
import { NoMatchNotice } from '@/components/explore/no-match-notice';
import { TypeChipRow } from '@/components/explore/type-chip-row';
import { ConnectionBanner } from '@/components/poi/connection-banner';
import { PoiRow } from '@/components/poi/poi-row';
import { Notice } from '@/components/ui/notice';
import { PinnedBar } from '@/components/ui/pinned-bar';
import { BackButton } from '@/components/ui/screen-header';
import { useBottomOffset } from '@/components/ui/use-tab-bar-clearance';
import { maxFontScales } from '@/constants/theme';
import { layOutLabels } from '@/domain/ar/label-layout';
import type { Coordinates } from '@/domain/map/geometry';
import { useCameraOrientation } from '@/hooks/use-camera-orientation';
import { useServices } from '@/hooks/use-services';
import { useAppSelector } from '@/hooks/use-store';
import { createThemedStyles } from '@/hooks/use-theme';
import type { Poi } from '@/store/api/generated';
import { selectFilteredPois } from '@/store/poi-selectors';

import { ArLabelCard } from './ar-label-card';
import { TurnArrow } from './turn-arrow';

/** The angle that a typical main camera covers along the screen's height. */
const VERTICAL_FIELD_OF_VIEW = 67;
const LABEL_WIDTH = 184;
const LABEL_GAP = 8;
/** Leaves room for the age of a stale wait. */
const ROW_HEIGHT = 98;

interface ArSceneProps {
  position: Coordinates;
  selectedPoi?: Poi;
}

/** The camera and the sensors run while this is mounted. */
export function ArScene({ position, selectedPoi }: ArSceneProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomOffset = useBottomOffset();
  const { Viewfinder } = useServices().camera;
  const { orientation, compassState } = useCameraOrientation();
  const { width, height, fontScale } = useWindowDimensions();
  const pois = useAppSelector(selectFilteredPois);

  const labelScale = Math.min(Math.max(fontScale, 1), maxFontScales.pinned);
  const metrics = {
    width: LABEL_WIDTH * labelScale,
    rowHeight: ROW_HEIGHT * labelScale,
    pointsPerDegree: height / VERTICAL_FIELD_OF_VIEW,
  };
  const labelWidthDegrees = (metrics.width + LABEL_GAP) / metrics.pointsPerDegree;
  const labels = useMemo(
    () => layOutLabels(pois, position, labelWidthDegrees, selectedPoi),
    [labelWidthDegrees, pois, position, selectedPoi],
  );
  const selectedLabel = labels.find((label) => label.poi === selectedPoi);

  const horizonStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-orientation.get().roll}deg` }],
  }));

  return (
    <PinnedBar style={styles.scene}>
      <Viewfinder />
      {compassState !== 'starting' && (
        <Animated.View style={[StyleSheet.absoluteFill, horizonStyle]}>
          {labels.map((label) => (
            <ArLabelCard
              key={label.poi.id}
              label={label}
              isSelected={label === selectedLabel}
              metrics={metrics}
              orientation={orientation}
            />
          ))}
        </Animated.View>
      )}
      {selectedLabel && (
        <TurnArrow
          target={selectedLabel}
          fieldOfViewDegrees={width / metrics.pointsPerDegree}
          orientation={orientation}
        />
      )}
      <View style={[styles.header, { top: insets.top }]}>
        <View style={styles.buttons}>
          <BackButton variant="floating" />
          <FilterButton variant="floating" />
        </View>
        <TypeChipRow />
        <ConnectionBanner />
      </View>
      <View style={[styles.footer, { bottom: bottomOffset }]}>
        {compassState === 'disturbed' && (
          <Notice
            tone="warning"
            title={t('ar.calibrate.title')}
            message={t('ar.calibrate.message')}
          />
        )}
        {labels.length === 0 && <NoMatchNotice message={t('ar.nothingNearby')} />}
        {selectedPoi && <PoiRow poi={selectedPoi} />}
      </View>
    </PinnedBar>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  scene: { flex: 1, overflow: 'hidden', backgroundColor: colors.black },
  header: { position: 'absolute', left: 0, right: 0, gap: spacing.sm, paddingTop: spacing.sm },
  buttons: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.gutter,
  },
  footer: { position: 'absolute', left: spacing.gutter, right: spacing.gutter, gap: spacing.sm },
}));
