import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface PageDotsProps {
  count: number;
  activeIndex: number;
  isOnPhoto?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function PageDots({
  count,
  activeIndex,
  isOnPhoto = false,
  style,
}: PageDotsProps): ReactElement | null {
  const { colors } = useTheme();
  if (count < 2) return null;

  const backgroundColor = isOnPhoto ? colors.white : colors.link;
  return (
    <View aria-hidden style={[styles.dots, style]}>
      {Array.from({ length: count }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, { backgroundColor }, index === activeIndex && styles.activeDot]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xs, pointerEvents: 'none' },
  dot: { width: 6, height: 6, borderRadius: radius.full, opacity: 0.35 },
  activeDot: { width: 18, opacity: 1 },
});
