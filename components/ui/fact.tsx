import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Accent } from '@/constants/theme';

import { AppText } from './app-text';
import type { IconName } from './icon';
import { IconBadge } from './icon-badge';

export interface FactProps {
  icon: IconName;
  accent?: Accent;
  value: string;
  label?: string;
}

export function Fact({ icon, accent, value, label }: FactProps): ReactElement {
  return (
    <View accessible style={styles.fact}>
      <IconBadge icon={icon} accent={accent} size={38} />
      <View style={styles.texts}>
        <AppText variant="label">{value}</AppText>
        {label !== undefined && (
          <AppText variant="small" color="textSecondary">
            {label}
          </AppText>
        )}
      </View>
    </View>
  );
}

export function FactRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  fact: {
    flexGrow: 1,
    minWidth: '28%',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  texts: { flexShrink: 1 },
});
