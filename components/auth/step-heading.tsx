import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { spacing } from '@/constants/theme';

interface StepHeadingProps {
  illustration: ReactNode;
  title: string;
  message: string;
}

export function StepHeading({ illustration, title, message }: StepHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      {illustration}
      <AppText variant="display" role="heading" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  // An email address can be wider than the screen.
  message: { alignSelf: 'stretch' },
});
