import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import { requestLocationAccess } from '@/store/location-slice';
import { selectLocationStatus } from '@/store/map-selectors';

const MESSAGE_KEYS = {
  requestable: 'map.location.enable',
  blocked: 'map.location.enable',
  services_off: 'map.location.servicesOff',
  approximate: 'map.location.approximate',
  away: 'map.location.away',
} as const;

/** Says why the map has no blue dot and, where the user can change that, leads there. */
export function LocationBanner(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectLocationStatus);
  if (status === 'unknown' || status === 'locating' || status === 'in_resort') return null;

  const content = (
    <>
      <Icon name="navigate" variant="bold" size={20} color={colors.link} />
      <AppText variant="caption" weight="semibold" style={styles.message}>
        {t(MESSAGE_KEYS[status])}
      </AppText>
    </>
  );

  if (status === 'away') {
    return (
      <View aria-live="polite" style={[styles.banner, styles.compact]}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={() => dispatch(requestLocationAccess())} style={styles.banner}>
      {content}
      <Icon name="chevronRight" size={18} color={colors.textSecondary} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radius, shadows, sizes, spacing }) => ({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  compact: { alignSelf: 'center' },
  message: { flexGrow: 1, flexShrink: 1 },
}));
