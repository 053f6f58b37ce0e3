import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { fontFamilies, type ColorName, type FontWeight, type TextVariant } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const MAX_FONT_SCALE = 2;
/** Large titles grow less than body text, as the system's do, so that a name stays unbroken. */
const MAX_TITLE_FONT_SCALE = 1.5;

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
  const isTitle = variant === 'display' || variant === 'title';

  return (
    <Text
      maxFontSizeMultiplier={isTitle ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE}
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
