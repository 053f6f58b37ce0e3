import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { spacing } from '@/constants/theme';
import { useOpenTab } from '@/hooks/use-open-tab';

export function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();

  return (
    <View style={styles.header}>
      <AppText
        variant="display"
        color="link"
        role="heading"
        allowFontScaling={false}
        style={styles.wordmark}
      >
        {t('home.wordmark')}
      </AppText>
      <IconButton
        icon="search"
        label={t('home.search')}
        onPress={() => openTab('Explore', { focusSearch: true })}
      />
      <IconButton
        icon="heart"
        label={t('home.favourites')}
        onPress={() => navigation.navigate('Favourites')}
      />
      <IconButton
        icon="user"
        label={t('home.account')}
        onPress={() => navigation.navigate('Account')}
      />
    </View>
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
  wordmark: { flex: 1, letterSpacing: -0.6 },
});
