import { Children, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';

import type { Accent } from '@/constants/theme';
import { useIsSingleColumn } from '@/hooks/use-is-narrow';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Card } from './card';
import { Icon, type IconName } from './icon';
import { IconBadge } from './icon-badge';
import { Touchable } from './touchable';

interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  accent?: Accent;
}

interface ListRowProps extends RowContentProps {
  value?: string;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  /** When defined, the row is a radio option. */
  isSelected?: boolean;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  accent,
  value,
  trailing,
  isSelected,
  isDestructive = false,
  onPress,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isSingleColumn = useIsSingleColumn();
  const isOption = isSelected !== undefined;

  const content = (
    <>
      {icon && !isSingleColumn && <IconBadge icon={icon} accent={accent} />}
      <View style={styles.texts}>
        <AppText variant="label" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
        {value !== undefined && isSingleColumn && <AppText color="textSecondary">{value}</AppText>}
      </View>
      {value !== undefined && !isSingleColumn && (
        <AppText color="textSecondary" align="right" style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
      {isSelected && <Icon name="checkCircle" variant="bold" color={colors.link} />}
      {onPress && !trailing && !isOption && (
        <Icon name="chevronRight" size={20} color={colors.textSecondary} />
      )}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isOption ? 'radio' : 'button'}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({
  value,
  onValueChange,
  isDisabled,
  ...contentProps
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();

  return (
    <ListRow
      {...contentProps}
      trailing={
        <>
          {/* Extends the touch target to the whole row. Screen readers use the switch. */}
          <Pressable
            aria-hidden
            tabIndex={-1}
            disabled={isDisabled}
            onPress={() => onValueChange(!value)}
            style={StyleSheet.absoluteFill}
          />
          <Switch
            aria-label={contentProps.title}
            value={value}
            disabled={isDisabled}
            onValueChange={onValueChange}
            trackColor={{ false: colors.borderStrong, true: colors.primary }}
            thumbColor={colors.white}
          />
        </>
      }
    />
  );
}

/** Rows in one card, separated by dividers. */
export function ListGroup({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.group}>
      {title !== undefined && (
        <AppText variant="caption" weight="semibold" color="textSecondary" role="heading">
          {title}
        </AppText>
      )}
      <Card isPadded={false}>
        {Children.map(Children.toArray(children), (row, index) => (
          <View style={index > 0 && styles.divider}>{row}</View>
        ))}
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  value: { maxWidth: '45%' },
  group: { gap: spacing.sm },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
}));
