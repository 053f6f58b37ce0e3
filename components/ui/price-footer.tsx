import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useIsSingleColumn } from '@/hooks/use-is-narrow';

import { AppText } from './app-text';
import { Button, type ButtonProps } from './button';

interface PriceFooterProps {
  price: string;
  caption?: string;
  action: ButtonProps;
}

export function PriceFooter({ price, caption, action }: PriceFooterProps): ReactElement {
  const isSingleColumn = useIsSingleColumn();

  return (
    <View style={isSingleColumn ? styles.column : styles.footer}>
      <View aria-live="polite" style={isSingleColumn ? styles.inlineTexts : styles.texts}>
        <AppText variant="title">{price}</AppText>
        {caption !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        )}
      </View>
      <Button {...action} style={!isSingleColumn && styles.action} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { minWidth: '28%', maxWidth: '50%' },
  column: { gap: spacing.sm },
  inlineTexts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  action: { flex: 1 },
});
