import BottomSheet, {
  BottomSheetFooter,
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { maxFontScales } from '@/constants/theme';
import { MaxFontScaleContext } from '@/hooks/use-font-scale';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { IconButton } from './icon-button';
import { PinnedBar } from './pinned-bar';
import { ScreenFooter } from './screen';
import { useBottomOffset } from './use-tab-bar-clearance';

interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

interface SheetSlots extends Pick<SheetProps, 'title' | 'footer' | 'onClose'> {
  onFooterHeightChange: (height: number) => void;
}

// BottomSheet takes its handle and footer as component types. Passing their content by context
// keeps those types stable, so they do not remount on each render.
const SheetSlotsContext = createContext<SheetSlots | null>(null);

function SheetHeader(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const slots = useContext(SheetSlotsContext);

  return (
    <PinnedBar style={styles.header}>
      <View style={styles.handle} />
      <View style={styles.titleRow}>
        <AppText variant="title" role="heading" style={styles.title}>
          {slots?.title}
        </AppText>
        <IconButton icon="close" label={t('common.close')} onPress={slots?.onClose} />
      </View>
    </PinnedBar>
  );
}

function SheetFooter(props: BottomSheetFooterProps): ReactElement {
  const slots = useContext(SheetSlotsContext);

  return (
    <BottomSheetFooter {...props}>
      <View onLayout={(event) => slots?.onFooterHeightChange(event.nativeEvent.layout.height)}>
        <ScreenFooter>{slots?.footer}</ScreenFooter>
      </View>
    </BottomSheetFooter>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

/** A bottom sheet in a native modal, which confines screen readers to it and handles Android's back button. */
export function Sheet({ isOpen, onClose, title, footer, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomOffset = useBottomOffset();
  const isMotionReduced = useReducedMotion();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      aria-label={title}
      visible={isOpen}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.backdrop}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <SheetSlotsContext
          value={{ title, footer, onClose, onFooterHeightChange: setFooterHeight }}
        >
          <BottomSheet
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
            enablePanDownToClose
            keyboardBlurBehavior="restore"
            topInset={insets.top + spacing.lg}
            handleComponent={SheetHeader}
            backgroundComponent={SheetBackground}
            footerComponent={footer ? SheetFooter : undefined}
            onClose={onClose}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View
                style={[
                  styles.content,
                  { paddingBottom: (footer ? footerHeight : bottomOffset) + spacing.lg },
                ]}
              >
                {/* A sheet may open from a pinned bar, whose limit must not apply here. */}
                <MaxFontScaleContext value={maxFontScales.content}>{children}</MaxFontScaleContext>
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </SheetSlotsContext>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
    pointerEvents: 'none',
  },
  header: { gap: spacing.xs, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: radius.full,
    backgroundColor: colors.border,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
}));
