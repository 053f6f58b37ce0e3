import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Accent } from '@/constants/theme';
import { useIsSingleColumn } from '@/hooks/use-is-narrow';

import { AppText } from './app-text';
import { Button, type ButtonProps } from './button';
import type { IconName } from './icon';
import { IconBadge } from './icon-badge';

interface EmptyStateProps {
  icon: IconName;
  accent?: Accent;
  title: string;
  message?: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  accent = 'blue',
  title,
  message,
  action,
  secondaryAction,
  children,
}: EmptyStateProps): ReactElement {
  const isSingleColumn = useIsSingleColumn();

  return (
    <View style={[styles.state, isSingleColumn && styles.fullWidth]}>
      <View style={styles.illustration}>
        <IconBadge icon={icon} accent={accent} size={124} />
        <View style={styles.leftBadge}>
          <IconBadge icon="attraction" accent={accent === 'blue' ? 'orange' : 'blue'} size={52} />
        </View>
        <View style={styles.rightBadge}>
          <IconBadge icon="show" accent={accent === 'green' ? 'pink' : 'green'} size={44} />
        </View>
      </View>
      <AppText variant="title" role="heading" align="center">
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      )}
      <View style={styles.actions}>
        {children}
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="text" {...secondaryAction} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.xl },
  fullWidth: { paddingHorizontal: 0 },
  illustration: {
    alignSelf: 'center',
    width: 212,
    height: 144,
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginBottom: spacing.lg,
  },
  leftBadge: { position: 'absolute', left: 0, bottom: 0 },
  rightBadge: { position: 'absolute', right: 6, top: 6 },
  actions: { gap: spacing.sm, marginTop: spacing.md },
});
