import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';

import { DEEP_LINK_PREFIX } from '@/constants/config';
import { resolvePaymentResultPath } from '@/domain/bookings/payment-link';

import type { StackRoutes } from './routes';

const parseBoolean = (value: string) => value === 'true';

export const linking: LinkingOptions<StackRoutes> = {
  prefixes: [DEEP_LINK_PREFIX],
  getStateFromPath: (path, options) => getStateFromPath(resolvePaymentResultPath(path), options),
  config: {
    // A screen opened by a link has the tabs behind it, so Back stays in the app.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: '',
          Explore: { path: 'explore', parse: { focusSearch: parseBoolean } },
          Map: {
            path: 'map',
            parse: { showRoute: parseBoolean, routePoiIds: (value: string) => value.split(',') },
          },
          Itinerary: 'my-day',
          Bookings: 'bookings',
        },
      },
      PoiDetail: 'poi/:poiId',
      Menu: 'poi/:restaurantId/menu',
      Promotions: 'promotions',
      Favourites: 'favourites',
      Account: 'account',
      Help: 'help',
      SignIn: 'sign-in',
      Party: 'party',
      ItineraryEditor: 'my-day/edit',
      Tickets: 'tickets',
      Order: 'orders/:orderId',
      Hotels: 'hotels',
      HotelDetail: 'hotels/:hotelId',
      HotelBooking: 'hotel-bookings/:bookingId',
      Dining: 'dining',
      TableBookingForm: 'dining/:restaurantId/book',
      TableBooking: 'table-bookings/:bookingId',
      Transport: 'getting-here',
      Ar: 'ar',
    },
  },
};
