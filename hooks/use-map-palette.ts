import { darkMapPalette, lightMapPalette, type MapPalette } from '@/constants/map-theme';

import { useTheme } from './use-theme';

export function useMapPalette(): MapPalette {
  return useTheme().isDark ? darkMapPalette : lightMapPalette;
}
