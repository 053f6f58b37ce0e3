import type { ReactElement, ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, useTheme } from '@/hooks/use-theme';

import { PinnedBar } from './pinned-bar';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { useBottomOffset, useTabBarClearance } from './use-tab-bar-clearance';

export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <PinnedBar style={[styles.footer, { paddingBottom: useBottomOffset() }]}>{children}</PinnedBar>
  );
}

interface ScreenProps extends Partial<ScreenHeaderProps> {
  children: ReactNode;
  /** Pinned below the header. */
  banner?: ReactNode;
  /** Pinned above the keyboard or the home indicator. */
  footer?: ReactNode;
  /** False when the content is a virtualised list or fills the screen; it then applies its own padding. */
  isScrollable?: boolean;
  background?: 'page' | 'panel';
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: Ref<ScrollView>;
}

export function Screen({
  children,
  title,
  banner,
  footer,
  isScrollable = true,
  background = 'page',
  contentStyle,
  scrollRef,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { colors, spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const clearance = useTabBarClearance();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { paddingTop: insets.top, backgroundColor: colors[background] }]}
    >
      {title !== undefined && <ScreenHeader title={title} {...headerProps} />}
      <PinnedBar>{banner}</PinnedBar>
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: footer ? spacing.xl : clearance },
            contentStyle,
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fill, contentStyle]}>{children}</View>
      )}
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.page,
  },
}));
