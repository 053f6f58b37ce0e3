import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Photo } from '@/components/ui/photo';
import { radius, spacing } from '@/constants/theme';
import { useIsSingleColumn } from '@/hooks/use-is-narrow';

interface BannerTile {
  photo: string | undefined;
  title: string;
  caption: string | undefined;
}

/** Pictures of what is being bought, side by side. */
export function CheckoutBanner({ tiles }: { tiles: BannerTile[] }): ReactElement {
  const isSingleColumn = useIsSingleColumn();

  return (
    <View style={[styles.banner, !isSingleColumn && styles.row]}>
      {tiles.map(({ photo, title, caption }) => (
        <Photo
          key={title}
          path={photo}
          hasScrim
          style={[styles.photo, !isSingleColumn && styles.column]}
        >
          <AppText variant="label" color="white">
            {title}
          </AppText>
          {caption !== undefined && (
            <AppText variant="caption" color="white">
              {caption}
            </AppText>
          )}
        </Photo>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: spacing.xxs,
    borderRadius: radius.image,
    overflow: 'hidden',
  },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  photo: { minHeight: 156, justifyContent: 'flex-end', padding: spacing.md },
});
