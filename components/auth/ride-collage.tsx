import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { PoiPhoto } from '@/components/poi/poi-photo';
import { IconBadge } from '@/components/ui/icon-badge';
import { useAppSelector } from '@/hooks/use-store';
import { createThemedStyles } from '@/hooks/use-theme';
import { selectHeadlineRides } from '@/store/poi-selectors';

/** On a shorter screen the collage would push the email field under the keyboard. */
const MIN_WINDOW_HEIGHT = 720;

/** Three fanned ride photos, or a badge before the catalogue has loaded. */
export function RideCollage(): ReactElement | null {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const [centerRide, leftRide, rightRide] = useAppSelector(selectHeadlineRides);

  if (height < MIN_WINDOW_HEIGHT) return null;
  return (
    <View aria-hidden style={styles.collage}>
      {centerRide && leftRide && rightRide ? (
        <>
          <PoiPhoto poi={leftRide} style={[styles.photo, styles.left]} />
          <PoiPhoto poi={centerRide} style={[styles.photo, styles.center]} />
          <PoiPhoto poi={rightRide} style={[styles.photo, styles.right]} />
        </>
      ) : (
        <IconBadge icon="ticket" accent="blue" size={96} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  collage: { height: 140, flexDirection: 'row', alignItems: 'center', marginBottom: spacing.xs },
  photo: {
    width: 96,
    height: 116,
    borderRadius: radius.image,
    borderWidth: 3,
    borderColor: colors.page,
  },
  left: { marginTop: spacing.lg, transform: [{ rotate: '-8deg' }] },
  center: { zIndex: 1, width: 116, height: 140, marginHorizontal: -spacing.lg },
  right: { marginTop: spacing.lg, transform: [{ rotate: '8deg' }] },
}));
