import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Photo } from '@/components/ui/photo';
import { radius, spacing } from '@/constants/theme';
import type { Park } from '@/store/api/generated';

/** The chosen parks side by side, each with its opening hours on `date`. */
export function ParkBanner({ parks, date }: { parks: Park[]; date: string }): ReactElement {
  function renderPark(park: Park): ReactElement {
    const hours = park.hours.find((entry) => entry.date === date);
    return (
      <Photo key={park.id} path={park.photos[0]} hasScrim style={styles.photo}>
        <AppText variant="label" color="white">
          {park.name}
        </AppText>
        {hours && (
          <AppText variant="caption" color="white">
            {`${hours.openTime}–${hours.closeTime}`}
          </AppText>
        )}
      </Photo>
    );
  }

  return <View style={styles.banner}>{parks.map(renderPark)}</View>;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.xxs,
    borderRadius: radius.image,
    overflow: 'hidden',
  },
  photo: { flex: 1, minHeight: 156, justifyContent: 'flex-end', padding: spacing.md },
});
