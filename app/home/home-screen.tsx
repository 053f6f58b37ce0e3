import type { ReactElement } from 'react';

import { NextBookingCard } from '@/components/booking/next-booking-card';
import { FavouritesRail } from '@/components/favourites/favourites-rail';
import { HighlightRails } from '@/components/home/highlight-rails';
import { HomeHeader } from '@/components/home/home-header';
import { HomeSkeleton } from '@/components/home/home-skeleton';
import { ParkHours } from '@/components/home/park-hours';
import { ParkNotices } from '@/components/home/park-notices';
import { PromotionCarousel } from '@/components/home/promotion-carousel';
import { Shortcuts } from '@/components/home/shortcuts';
import { HomeNextCard } from '@/components/itinerary/home-next-card';
import { CatalogueGate } from '@/components/poi/catalogue-gate';
import { ConnectionBanner } from '@/components/poi/connection-banner';
import { Screen } from '@/components/ui/screen';
import { useLiveUpdates } from '@/hooks/use-live-updates';

export function HomeScreen(): ReactElement {
  useLiveUpdates();

  return (
    <Screen
      banner={
        <>
          <HomeHeader />
          <ConnectionBanner />
        </>
      }
    >
      <CatalogueGate skeleton={<HomeSkeleton />}>
        <ParkNotices />
        <PromotionCarousel />
        <Shortcuts />
        <ParkHours />
        <HomeNextCard />
        <NextBookingCard />
        <FavouritesRail />
        <HighlightRails />
      </CatalogueGate>
    </Screen>
  );
}
