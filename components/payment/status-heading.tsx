import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import type { IconName } from '@/components/ui/icon';
import { IconBadge } from '@/components/ui/icon-badge';
import { type Accent, spacing } from '@/constants/theme';

interface StatusHeadingProps {
  icon: IconName;
  accent: Accent;
  title: string;
  message: string;
  children?: ReactNode;
}

export function StatusHeading({
  icon,
  accent,
  title,
  message,
  children,
}: StatusHeadingProps): ReactElement {
  return (
    <View aria-live="polite" style={styles.heading}>
      <IconBadge icon={icon} accent={accent} size={80} />
      <AppText variant="title" role="heading" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
});
