import { useWindowDimensions } from 'react-native';

import { useFontScale } from './use-font-scale';

/** In points at the default text size. */
const MIN_REGULAR_WIDTH = 350;
const MIN_TWO_COLUMN_WIDTH = 260;

function useWidthForText(): number {
  return useWindowDimensions().width / useFontScale();
}

/** True on a small phone or with enlarged text, where side-by-side labels no longer fit. */
export function useIsNarrow(): boolean {
  return useWidthForText() < MIN_REGULAR_WIDTH;
}

/** True when text is so large that a word needs the whole width, so rows become columns. */
export function useIsSingleColumn(): boolean {
  return useWidthForText() < MIN_TWO_COLUMN_WIDTH;
}
