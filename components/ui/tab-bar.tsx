import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles, useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';
import { useBottomOffset } from './use-tab-bar-clearance';

const TAB_ICONS = {
  Home: 'home',
  Explore: 'explore',
  Map: 'map',
  Itinerary: 'route',
  Bookings: 'ticket',
} satisfies Record<string, IconName>;

/** Below this width the labels fill the bar at the default text size. */
const MIN_SCALING_WIDTH = 360;
const MAX_FONT_SCALE = 1.2;

type TabName = keyof typeof TAB_ICONS;

interface TabProps {
  name: TabName;
  isSelected: boolean;
  onPress: () => void;
}

function Tab({ name, isSelected, onPress }: TabProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const color = isSelected ? 'primary' : 'onPrimary';

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      haptic="selection"
      onPress={onPress}
      style={[styles.tab, isSelected && styles.selectedTab]}
    >
      <Icon name={TAB_ICONS[name]} variant={isSelected ? 'bold' : 'linear'} color={colors[color]} />
      <AppText
        variant="tab"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={width < MIN_SCALING_WIDTH ? 1 : MAX_FONT_SCALE}
      >
        {t(`common.tabs.${name}`)}
      </AppText>
    </Touchable>
  );
}

function FloatingTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { colors, sizes, spacing } = useTheme();
  const bottom = useBottomOffset();

  const [homeTab, ...otherTabs] = state.routes.map((route, index) => {
    const isSelected = index === state.index;

    function handlePress(): void {
      const event = navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name);
    }

    return (
      <Tab
        key={route.key}
        name={route.name as TabName}
        isSelected={isSelected}
        onPress={handlePress}
      />
    );
  });

  return (
    <>
      <LinearGradient
        colors={[colors.pageClear, colors.page]}
        locations={[0, 0.45]}
        style={[styles.fade, { height: bottom + sizes.tabBar + spacing.md }]}
      />
      <View role="tablist" style={[styles.bar, { bottom }]}>
        <View style={[styles.capsule, styles.homeCapsule]}>{homeTab}</View>
        <View style={[styles.capsule, styles.mainCapsule]}>{otherTabs}</View>
      </View>
    </>
  );
}

/** The navigator calls its `tabBar` prop as a plain function, so the hooks live in a child component. */
export function TabBar(props: BottomTabBarProps): ReactElement {
  return <FloatingTabBar {...props} />;
}

const useStyles = createThemedStyles(({ colors, radius, shadows, sizes, spacing }) => ({
  bar: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    gap: spacing.sm,
  },
  capsule: {
    height: sizes.tabBar,
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.primary,
    boxShadow: shadows.tabBar,
  },
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  homeCapsule: { width: sizes.tabBar },
  mainCapsule: { flex: 1 },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '23%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.full,
  },
  selectedTab: { backgroundColor: colors.white },
}));
