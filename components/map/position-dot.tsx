import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '@/hooks/use-theme';

export function PositionDot(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return <View accessible role="img" aria-label={t('map.youAreHere')} style={styles.dot} />;
}

const useStyles = createThemedStyles(({ colors, radius, shadows }) => ({
  dot: {
    width: 20,
    height: 20,
    borderRadius: radius.full,
    borderWidth: 3,
    borderColor: colors.white,
    backgroundColor: colors.primary,
    boxShadow: shadows.raised,
  },
}));
