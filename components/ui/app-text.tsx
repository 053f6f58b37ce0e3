import { use, type ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import {
  fontFamilies,
  maxFontScales,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '@/constants/theme';
import { MaxFontScaleContext } from '@/hooks/use-font-scale';
import { useTheme } from '@/hooks/use-theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors, typography } = useTheme();
  const maxFontScale = use(MaxFontScaleContext);
  const isTitle = variant === 'display' || variant === 'title';

  return (
    <Text
      maxFontSizeMultiplier={isTitle ? Math.min(maxFontScale, maxFontScales.title) : maxFontScale}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
    />
  );
}
