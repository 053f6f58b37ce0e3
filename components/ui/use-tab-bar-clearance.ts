import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/theme';

/** Distance from the bottom of the window to a pinned bar: the tab bar or a footer. */
export function useBottomOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/** Bottom padding that clears the floating tab bar in a tab screen, and the home indicator elsewhere. */
export function useTabBarClearance(): number {
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
  return useBottomOffset() + (isTabScreen ? sizes.tabBar : 0) + spacing.md;
}
