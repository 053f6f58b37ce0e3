import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconBadge } from '@/components/ui/icon-badge';
import { Touchable } from '@/components/ui/touchable';
import { sizes, spacing } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { useOpenTab } from '@/hooks/use-open-tab';

export function Shortcuts(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const openTab = useOpenTab();
  const isGrid = useIsNarrow();

  const shortcuts = [
    { name: 'map', icon: 'map', accent: 'blue', onPress: () => openTab('Map') },
    { name: 'tickets', icon: 'ticket', accent: 'orange', onPress: () => navigate('Tickets') },
    { name: 'hotels', icon: 'bed', accent: 'violet', onPress: () => navigate('Hotels') },
    { name: 'dining', icon: 'dining', accent: 'green', onPress: () => navigate('Dining') },
    { name: 'transport', icon: 'bus', accent: 'teal', onPress: () => navigate('Transport') },
    { name: 'ar', icon: 'camera', accent: 'pink', onPress: () => navigate('Ar') },
  ] as const;

  return (
    <View style={[styles.shortcuts, isGrid && styles.grid]}>
      {shortcuts.map(({ name, icon, accent, onPress }) => (
        <Touchable
          key={name}
          onPress={onPress}
          style={[styles.shortcut, isGrid && styles.gridCell]}
        >
          <IconBadge icon={icon} accent={accent} size={48} />
          <AppText variant="small" weight="medium" align="center">
            {t(`home.shortcuts.${name}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: 'row', justifyContent: 'space-between' },
  grid: { flexWrap: 'wrap', rowGap: spacing.md },
  shortcut: { flexShrink: 1, minWidth: sizes.touchTarget, alignItems: 'center', gap: spacing.xxs },
  gridCell: { width: '33%' },
});
