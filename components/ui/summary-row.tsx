import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/hooks/use-theme';

import { AppText } from './app-text';

interface SummaryRowProps {
  label: string;
  value: string;
  isTotal?: boolean;
}

export function SummaryRow({ label, value, isTotal = false }: SummaryRowProps): ReactElement {
  const styles = useStyles();

  return (
    <View accessible style={[styles.row, isTotal && styles.total]}>
      <AppText
        variant={isTotal ? 'heading' : 'body'}
        color={isTotal ? 'text' : 'textSecondary'}
        style={styles.label}
      >
        {label}
      </AppText>
      <AppText variant={isTotal ? 'heading' : 'label'} align="right" style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.lg },
  total: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.border },
  label: { maxWidth: '62%' },
  value: { flex: 1 },
}));
