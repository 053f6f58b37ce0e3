import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { AppText } from './app-text';
import { Button, type ButtonProps } from './button';

interface PriceFooterProps {
  price: string;
  caption?: string;
  action: ButtonProps;
}

export function PriceFooter({ price, caption, action }: PriceFooterProps): ReactElement {
  return (
    <View style={styles.footer}>
      <View aria-live="polite" style={styles.texts}>
        <AppText variant="title">{price}</AppText>
        {caption !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        )}
      </View>
      <Button {...action} style={styles.action} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { minWidth: '28%', maxWidth: '50%' },
  action: { flex: 1 },
});
