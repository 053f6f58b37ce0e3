import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Stay } from '@/domain/bookings/stays';
import type { TicketSelection } from '@/domain/bookings/tickets';
import type { RoomOffer } from '@/store/api/generated';

export type TabRoutes = {
  Home: undefined;
  Explore: { parkId?: string; focusSearch?: boolean } | undefined;
  Map:
    { poiId?: string; hotelId?: string; showRoute?: boolean; routePoiIds?: string[] } | undefined;
  Itinerary: { date?: string } | undefined;
  Bookings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  PoiDetail: { poiId: string };
  Menu: { restaurantId: string };
  Promotions: { promotionId?: string } | undefined;
  Favourites: undefined;
  Account: undefined;
  Profile: undefined;
  NotificationSettings: undefined;
  Help: undefined;
  Document: { documentId: 'terms' | 'privacy' | 'credits' };
  DeleteAccount: undefined;
  SignIn: undefined;
  Party: undefined;
  /** Edits the itinerary of `date`, or starts a new one with `poiId` chosen. */
  ItineraryEditor: { date?: string; poiId?: string } | undefined;
  /** `templateOrderId` preselects the parks and quantities of that order. */
  Tickets: { parkId?: string; hasAllParks?: boolean; templateOrderId?: string } | undefined;
  TicketCheckout: TicketSelection;
  Order: { orderId: string };
  Hotels: undefined;
  HotelDetail: { hotelId: string };
  /** `stay` prefills the form. */
  RoomSearch: { hotelId: string; stay?: Stay };
  RoomOffers: { hotelId: string; stay: Stay };
  StayCheckout: { offer: RoomOffer; stay: Stay };
  HotelBooking: { bookingId: string };
  Dining: undefined;
  TableBookingForm: { restaurantId: string };
  TableBooking: { bookingId: string; isJustBooked?: boolean };
  Transport: undefined;
  Ar: { poiId?: string } | undefined;
};

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  StackScreenProps<'Tabs'>
>;

// Lower layers get typed navigation from these declarations without importing from app/.
declare global {
  namespace ReactNavigation {
    /* eslint-disable @typescript-eslint/no-empty-object-type */
    interface RootParamList extends StackRoutes {}
    interface TabParamList extends TabRoutes {}
    /* eslint-enable @typescript-eslint/no-empty-object-type */
  }
}
