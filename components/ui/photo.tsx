import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { usePhoto } from '@/hooks/use-photo';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

const FADE_DURATION_MS = 150;
const LARGE_FONT_SCALE = 1.3;

interface CachedImageProps {
  path: string;
  size?: 'small';
}

function CachedImage({ path, size }: CachedImageProps): ReactElement {
  const { uri, color } = usePhoto(path, size);
  const thumbnail = usePhoto(path, 'small');

  // Offline, a full-size photo that was never opened falls back to its cached thumbnail.
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: color }]}>
      <Image
        source={{ uri }}
        placeholder={size ? undefined : { uri: thumbnail.uri }}
        placeholderContentFit="cover"
        recyclingKey={uri}
        cachePolicy="memory-disk"
        contentFit="cover"
        transition={FADE_DURATION_MS}
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

function Scrim(): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();

  // Enlarged text reaches further up the photo, so the scrim starts higher.
  return (
    <LinearGradient
      colors={[colors.scrimClear, colors.scrim]}
      locations={fontScale > LARGE_FONT_SCALE ? [0, 0.5] : [0.35, 0.92]}
      style={StyleSheet.absoluteFill}
    />
  );
}

interface PhotoProps {
  path: string | null | undefined;
  size?: 'small';
  /** Darkens the lower part so that white text stays legible. */
  hasScrim?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Photo({ path, size, hasScrim = false, style, children }: PhotoProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.frame, style]}>
      {path ? <CachedImage path={path} size={size} /> : null}
      {hasScrim && <Scrim />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.panel },
}));
