import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

import { maxFontScales } from '@/constants/theme';

/** The limit of the text size in a subtree. Pinned bars lower it, to leave room for the content. */
export const MaxFontScaleContext = createContext<number>(maxFontScales.content);

/** The factor by which text grows in the calling component. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, use(MaxFontScaleContext));
}
