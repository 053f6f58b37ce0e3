import { type ReactElement, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { maxFontScales, spacing } from '@/constants/theme';
import type { Ticket } from '@/store/api/generated';

const SIDE_INSET = 28;
const PAGE_GAP = spacing.md;

interface TicketPagerProps {
  tickets: Ticket[];
  activeIndex: number;
  onIndexChange: (index: number) => void;
  renderTicket: (ticket: Ticket, width: number) => ReactNode;
}

/** One ticket per page, with the next one's edge showing. Buttons do the same as the swipe. */
export function TicketPager({
  tickets,
  activeIndex,
  onIndexChange,
  renderTicket,
}: TicketPagerProps): ReactElement {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const pageWidth = useWindowDimensions().width - 2 * SIDE_INSET;
  const pageStride = pageWidth + PAGE_GAP;
  const lastIndex = tickets.length - 1;

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const index = Math.round(nativeEvent.contentOffset.x / pageStride);
    onIndexChange(Math.min(Math.max(index, 0), lastIndex));
  }

  function scrollToIndex(index: number): void {
    scrollRef.current?.scrollTo({ x: index * pageStride, animated: !isMotionReduced });
  }

  return (
    <View style={styles.pager}>
      <ScrollView
        ref={scrollRef}
        testID="ticket-pager"
        tabIndex={0}
        horizontal
        disableIntervalMomentum
        decelerationRate="fast"
        snapToInterval={pageStride}
        scrollEventThrottle={16}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.pages}
        onScroll={handleScroll}
      >
        {tickets.map((ticket) => (
          <View key={ticket.code} style={{ width: pageWidth }}>
            {renderTicket(ticket, pageWidth)}
          </View>
        ))}
      </ScrollView>
      {lastIndex > 0 && (
        <View style={styles.controls}>
          <IconButton
            icon="chevronLeft"
            label={t('tickets.previousTicket')}
            isDisabled={activeIndex === 0}
            onPress={() => scrollToIndex(activeIndex - 1)}
          />
          <AppText
            variant="label"
            align="center"
            aria-live="polite"
            maxFontSizeMultiplier={maxFontScales.title}
            style={styles.position}
          >
            {t('tickets.position', { position: activeIndex + 1, total: tickets.length })}
          </AppText>
          <IconButton
            icon="chevronRight"
            label={t('tickets.nextTicket')}
            isDisabled={activeIndex === lastIndex}
            onPress={() => scrollToIndex(activeIndex + 1)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { marginHorizontal: -spacing.gutter },
  pages: { gap: PAGE_GAP, paddingHorizontal: SIDE_INSET, paddingBottom: spacing.md },
  controls: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SIDE_INSET },
  position: { flex: 1, paddingHorizontal: spacing.sm },
});
