import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import type { StackScreenProps } from '@/app/navigation/routes';
import { FavouriteRow } from '@/components/favourites/favourite-row';
import { FavouritesPlaceholder } from '@/components/favourites/favourites-placeholder';
import { SyncNotice } from '@/components/favourites/sync-notice';
import { CatalogueGate } from '@/components/poi/catalogue-gate';
import { ConnectionBanner } from '@/components/poi/connection-banner';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { useTabBarClearance } from '@/components/ui/use-tab-bar-clearance';
import { spacing } from '@/constants/theme';
import { groupByPark } from '@/domain/favourites';
import { useLiveUpdates } from '@/hooks/use-live-updates';
import { useAppSelector } from '@/hooks/use-store';
import { useLocationTracking } from '@/hooks/use-user-location';
import { selectParks } from '@/store/catalogue-slice';
import { selectFavouritePois } from '@/store/favourites-slice';
import { selectUser } from '@/store/session-slice';

export function FavouritesScreen({ navigation }: StackScreenProps<'Favourites'>): ReactElement {
  const { t } = useTranslation();
  const hasAccount = useAppSelector((state) => selectUser(state) !== null);

  return (
    <Screen title={t('favourites.title')} banner={<ConnectionBanner />} isScrollable={!hasAccount}>
      {hasAccount ? (
        <FavouritesList />
      ) : (
        <EmptyState
          icon="heart"
          accent="pink"
          title={t('favourites.signedOut.title')}
          message={t('favourites.signedOut.message')}
          action={{ label: t('auth.signIn'), onPress: () => navigation.navigate('SignIn') }}
        />
      )}
    </Screen>
  );
}

function FavouritesList(): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useTabBarClearance();
  const parks = useAppSelector(selectParks);
  const favouritePois = useAppSelector(selectFavouritePois);
  useLiveUpdates();
  useLocationTracking();

  const sections = groupByPark(favouritePois, parks).map(({ park, pois }) => ({
    key: park?.id ?? 'outside-parks',
    title: park?.name ?? t('favourites.outsideParks'),
    data: pois,
  }));

  return (
    <SectionList
      sections={sections}
      stickySectionHeadersEnabled={false}
      showsVerticalScrollIndicator={false}
      ListHeaderComponent={SyncNotice}
      ListEmptyComponent={
        <CatalogueGate>
          <FavouritesPlaceholder />
        </CatalogueGate>
      }
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionHeader}>
          <SectionHeader title={section.title} count={section.data.length} />
        </View>
      )}
      renderItem={({ item }) => <FavouriteRow poi={item} />}
      contentContainerStyle={[styles.list, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: spacing.gutter },
  sectionHeader: { paddingTop: spacing.sm, paddingBottom: spacing.md },
});
