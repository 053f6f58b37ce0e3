import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { radius, spacing } from '@/constants/theme';
import { useMapPalette } from '@/hooks/use-map-palette';

interface MapLabelProps {
  text: string;
  /** `area` names a park or zone; `caption` names a pin. */
  variant: 'area' | 'caption';
}

export function MapLabel({ text, variant }: MapLabelProps): ReactElement {
  const palette = useMapPalette();

  return (
    <View style={[styles.label, { backgroundColor: palette.labelBackground }]}>
      <AppText
        variant="small"
        weight="semibold"
        align="center"
        numberOfLines={2}
        allowFontScaling={false}
        style={[styles[variant], { color: palette.label }]}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { marginBottom: spacing.xxs, paddingHorizontal: 6, borderRadius: radius.sm },
  area: { letterSpacing: 0.8, textTransform: 'uppercase' },
  caption: { maxWidth: 104 },
});
