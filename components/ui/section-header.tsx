import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/theme';

import { AppText } from './app-text';
import { Button, type ButtonAction } from './button';

interface SectionHeaderProps {
  title: string;
  count?: number;
  action?: ButtonAction;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({ title, count, action, style }: SectionHeaderProps): ReactElement {
  return (
    <View style={[styles.header, style]}>
      <View style={styles.titles}>
        <AppText variant="heading" role="heading" style={styles.title}>
          {title}
        </AppText>
        {count !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {count}
          </AppText>
        )}
      </View>
      {action && <Button {...action} variant="text" size="small" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  titles: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  title: { flexShrink: 1 },
  // The touch target overflows the line, so headers with and without an action are equally tall.
  action: { marginVertical: -spacing.md, marginHorizontal: -spacing.xs },
});
