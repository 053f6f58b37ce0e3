import { useClockTicks } from '@/hooks/use-clock-ticks';
import { useFavouritesRetry } from '@/hooks/use-favourites-retry';
import { useForecastPrefetch } from '@/hooks/use-forecast-refresh';
import { useNextVisitForecast } from '@/hooks/use-next-visit-forecast';
import { useItineraryReplanning } from '@/hooks/use-itinerary-replanning';
import { useLiveConnection } from '@/hooks/use-live-updates';
import { useLocaleSync } from '@/hooks/use-locale-sync';
import { useThumbnailPrefetch } from '@/hooks/use-photo';
import { usePurchasePolling } from '@/hooks/use-purchase-polling';
import { useReminderSync, useReminderTaps } from '@/hooks/use-reminders';
import { useServerSync } from '@/hooks/use-server-sync';
import { useSessionExpiry } from '@/hooks/use-session-expiry';

/** Runs the effects that belong to no screen. It renders nothing, so its updates cost nothing. */
export function BackgroundTasks(): null {
  useLocaleSync();
  useClockTicks();
  useServerSync();
  useSessionExpiry();
  useFavouritesRetry();
  usePurchasePolling();
  useLiveConnection();
  useForecastPrefetch();
  useReminderSync();
  useReminderTaps();
  useNextVisitForecast();
  useItineraryReplanning();
  useThumbnailPrefetch();
  return null;
}
