import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Accent } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';

const SCALLOP_COUNT = 12;
const POINT_COUNT = SCALLOP_COUNT * 12;

/** A circle in a 100 x 100 view box whose radius follows a cosine wave. */
function buildScallopedPath(): string {
  const points = Array.from({ length: POINT_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / POINT_COUNT;
    const distance = 46.5 + 3.5 * Math.cos(SCALLOP_COUNT * angle);
    return `${(50 + distance * Math.cos(angle)).toFixed(2)} ${(50 + distance * Math.sin(angle)).toFixed(2)}`;
  });
  return `M${points.join('L')}Z`;
}

const SCALLOPED_PATH = buildScallopedPath();

interface IconBadgeProps {
  icon: IconName;
  accent?: Accent;
  size?: number;
}

export function IconBadge({ icon, accent = 'blue', size = 40 }: IconBadgeProps): ReactElement {
  const { accents, colors } = useTheme();

  return (
    <View aria-hidden style={[styles.badge, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Path d={SCALLOPED_PATH} fill={accents[accent]} />
      </Svg>
      <Icon name={icon} variant="bold" size={Math.round(size * 0.48)} color={colors.white} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
