import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsSingleColumn } from '@/hooks/use-is-narrow';
import { createThemedStyles } from '@/hooks/use-theme';

import { AppText } from './app-text';

interface SummaryRowProps {
  label: string;
  value: string;
  isTotal?: boolean;
}

export function SummaryRow({ label, value, isTotal = false }: SummaryRowProps): ReactElement {
  const styles = useStyles();
  const isSingleColumn = useIsSingleColumn();

  return (
    <View accessible style={[!isSingleColumn && styles.row, isTotal && styles.total]}>
      <AppText
        variant={isTotal ? 'heading' : 'body'}
        color={isTotal ? 'text' : 'textSecondary'}
        style={!isSingleColumn && styles.label}
      >
        {label}
      </AppText>
      <AppText variant={isTotal ? 'heading' : 'label'} style={!isSingleColumn && styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.lg },
  total: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.border },
  label: { maxWidth: '62%' },
  value: { flex: 1, textAlign: 'right' },
}));
