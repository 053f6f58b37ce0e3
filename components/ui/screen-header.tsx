import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';

import { AppText } from './app-text';
import { IconButton } from './icon-button';
import { PinnedBar } from './pinned-bar';

interface BackButtonProps {
  variant?: 'outline' | 'floating';
  onPress?: () => void;
}

export function BackButton({ variant, onPress }: BackButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <IconButton
      icon="chevronLeft"
      label={t('common.back')}
      variant={variant}
      onPress={onPress ?? (() => navigation.goBack())}
    />
  );
}

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** `stack` centres the title beside a back button; `large` is the title of a tab screen. */
  headerVariant?: 'stack' | 'large';
  headerRight?: ReactNode;
  onBack?: () => void;
}

export function ScreenHeader({
  title,
  subtitle,
  headerVariant = 'stack',
  headerRight,
  onBack,
}: ScreenHeaderProps): ReactElement {
  const isStack = headerVariant === 'stack';
  const align = isStack ? 'center' : 'left';

  return (
    <PinnedBar style={styles.header}>
      {isStack && <BackButton onPress={onBack} />}
      <View style={styles.titles}>
        <AppText
          variant={isStack ? 'heading' : 'display'}
          role="heading"
          align={align}
          numberOfLines={2}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary" align={align} numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.actions}>{headerRight}</View>
    </PinnedBar>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1 },
  actions: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
});
