import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { ImagePager } from './image-pager';
import { PinnedBar } from './pinned-bar';
import { ScreenFooter } from './screen';
import { BackButton } from './screen-header';
import { useTabBarClearance } from './use-tab-bar-clearance';

const PHOTO_HEIGHT_RATIO = 0.78;

interface PhotoScreenProps {
  /** Shown in the header once the photos have scrolled away. */
  title: string;
  photos: readonly string[];
  /** Drawn in the photo area when `photos` is empty. */
  placeholder?: ReactNode;
  headerRight?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** The detail layout: full-bleed photos, round overlay buttons, a rounded content panel and a pinned footer. */
export function PhotoScreen({
  title,
  photos,
  placeholder,
  headerRight,
  footer,
  children,
}: PhotoScreenProps): ReactElement {
  const styles = useStyles();
  const { radius, sizes, spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const clearance = useTabBarClearance();
  const isFocused = useIsFocused();
  const photoHeight = Math.round(useWindowDimensions().width * PHOTO_HEIGHT_RATIO);
  const collapseOffset = photoHeight - radius.sheet - insets.top - sizes.touchTarget - spacing.lg;
  const [isCollapsed, setIsCollapsed] = useState(false);
  const hasPhotos = photos.length > 0;

  return (
    <View style={styles.screen}>
      {isFocused && hasPhotos && !isCollapsed && <StatusBar style="light" />}
      <PinnedBar
        style={[
          styles.header,
          { paddingTop: insets.top + spacing.sm },
          isCollapsed && styles.collapsedHeader,
        ]}
      >
        <BackButton variant={isCollapsed ? 'outline' : 'floating'} />
        {isCollapsed && (
          <AppText
            aria-hidden
            variant="heading"
            align="center"
            numberOfLines={1}
            style={styles.title}
          >
            {title}
          </AppText>
        )}
        <View style={styles.actions}>{headerRight}</View>
      </PinnedBar>
      <ScrollView
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={(event) => setIsCollapsed(event.nativeEvent.contentOffset.y > collapseOffset)}
      >
        {hasPhotos ? (
          <ImagePager photos={photos} height={photoHeight} indicatorOffset={radius.sheet} />
        ) : (
          <View style={[styles.placeholder, { height: photoHeight, paddingTop: insets.top }]}>
            {placeholder}
          </View>
        )}
        <View style={[styles.content, { paddingBottom: footer ? spacing.xl : clearance }]}>
          {children}
        </View>
      </ScrollView>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, sizes, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  collapsedHeader: {
    backgroundColor: colors.page,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    pointerEvents: 'auto',
  },
  title: { flex: 1 },
  actions: { minWidth: sizes.touchTarget, flexDirection: 'row', gap: spacing.sm },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryTint,
  },
  content: {
    marginTop: -radius.sheet,
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg + spacing.xs,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
  },
}));
