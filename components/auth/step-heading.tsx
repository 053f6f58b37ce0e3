import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import type { IconName } from '@/components/ui/icon';
import { IconBadge } from '@/components/ui/icon-badge';
import { type Accent, spacing } from '@/constants/theme';

interface StepHeadingProps {
  icon: IconName;
  accent: Accent;
  title: string;
  message: string;
}

/** Compact enough to leave the field in view above a small phone's keyboard. */
export function StepHeading({ icon, accent, title, message }: StepHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <IconBadge icon={icon} accent={accent} size={64} />
      <AppText variant="display" role="heading" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
});
