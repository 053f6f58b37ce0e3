import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useIsSingleColumn } from '@/hooks/use-is-narrow';

import { AppText } from './app-text';
import { IconButton } from './icon-button';

interface CounterProps {
  label: string;
  caption?: string;
  value: number;
  /** Replaces the bare number, for example to add a unit. */
  valueText?: string;
  min?: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
}

export function Counter({
  label,
  caption,
  value,
  valueText,
  min = 0,
  max,
  step = 1,
  onChange,
}: CounterProps): ReactElement {
  const { t } = useTranslation();
  const isSingleColumn = useIsSingleColumn();

  return (
    <View style={styles.counter}>
      <View style={isSingleColumn ? styles.fullWidthTexts : styles.texts}>
        <AppText variant="label">{label}</AppText>
        {caption !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        )}
      </View>
      <IconButton
        icon="minus"
        color="link"
        haptic="selection"
        label={t('common.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <AppText variant="heading" align="center" aria-live="polite" style={styles.value}>
        {valueText ?? value}
      </AppText>
      <IconButton
        icon="plus"
        variant="primary"
        haptic="selection"
        label={t('common.increase', { label })}
        isDisabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  texts: { flex: 1 },
  fullWidthTexts: { width: '100%' },
  value: { minWidth: spacing.xxl, paddingHorizontal: spacing.xs },
});
