import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

import { materialGlyphs, solarIcons, type IconName } from './icon-registry';

export type { IconName };

interface IconProps {
  name: IconName;
  size?: number;
  /** A colour value from the theme; defaults to the text colour. */
  color?: string;
  variant?: 'linear' | 'bold';
}

function isSolarIcon(name: IconName): name is keyof typeof solarIcons {
  return name in solarIcons;
}

/** Icons are decorative: the enclosing control carries the accessible label. */
export function Icon({ name, size = 22, color, variant = 'linear' }: IconProps): ReactElement {
  const { colors } = useTheme();
  const appearance = { size, color: color ?? colors.text };

  if (isSolarIcon(name)) {
    const SolarIcon = solarIcons[name][variant];
    return (
      <View aria-hidden>
        <SolarIcon {...appearance} />
      </View>
    );
  }
  return <MaterialCommunityIcons aria-hidden name={materialGlyphs[name]} {...appearance} />;
}
