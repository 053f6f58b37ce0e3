import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AccountScreen } from '@/app/account/account-screen';
import { DeleteAccountScreen } from '@/app/account/delete-account-screen';
import { DocumentScreen } from '@/app/account/document-screen';
import { HelpScreen } from '@/app/account/help-screen';
import { NotificationSettingsScreen } from '@/app/account/notification-settings-screen';
import { ProfileScreen } from '@/app/account/profile-screen';
import { ArScreen } from '@/app/ar/ar-screen';
import { SignInScreen } from '@/app/auth/sign-in-screen';
import { DiningScreen } from '@/app/dining/dining-screen';
import { TableBookingFormScreen } from '@/app/dining/table-booking-form-screen';
import { TableBookingScreen } from '@/app/dining/table-booking-screen';
import { FavouritesScreen } from '@/app/favourites/favourites-screen';
import { HotelBookingScreen } from '@/app/hotels/hotel-booking-screen';
import { HotelDetailScreen } from '@/app/hotels/hotel-detail-screen';
import { HotelsScreen } from '@/app/hotels/hotels-screen';
import { RoomOffersScreen } from '@/app/hotels/room-offers-screen';
import { RoomSearchScreen } from '@/app/hotels/room-search-screen';
import { StayCheckoutScreen } from '@/app/hotels/stay-checkout-screen';
import { ItineraryEditorScreen } from '@/app/itinerary/itinerary-editor-screen';
import { PartyScreen } from '@/app/party/party-screen';
import { MenuScreen } from '@/app/poi/menu-screen';
import { PoiDetailScreen } from '@/app/poi/poi-detail-screen';
import { PromotionsScreen } from '@/app/promotions/promotions-screen';
import { OrderScreen } from '@/app/tickets/order-screen';
import { TicketCheckoutScreen } from '@/app/tickets/ticket-checkout-screen';
import { TicketsScreen } from '@/app/tickets/tickets-screen';
import { TransportScreen } from '@/app/transport/transport-screen';

import type { StackRoutes } from './routes';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<StackRoutes>();

export function StackNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="PoiDetail" component={PoiDetailScreen} />
      <Stack.Screen name="Menu" component={MenuScreen} />
      <Stack.Screen name="Promotions" component={PromotionsScreen} />
      <Stack.Screen name="Favourites" component={FavouritesScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
      <Stack.Screen name="Help" component={HelpScreen} />
      <Stack.Screen name="Document" component={DocumentScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="ItineraryEditor" component={ItineraryEditorScreen} />
      <Stack.Screen name="Party" component={PartyScreen} />
      <Stack.Screen name="Tickets" component={TicketsScreen} />
      <Stack.Screen name="TicketCheckout" component={TicketCheckoutScreen} />
      <Stack.Screen name="Order" component={OrderScreen} />
      <Stack.Screen name="Hotels" component={HotelsScreen} />
      <Stack.Screen name="HotelDetail" component={HotelDetailScreen} />
      <Stack.Screen name="RoomSearch" component={RoomSearchScreen} />
      <Stack.Screen name="RoomOffers" component={RoomOffersScreen} />
      <Stack.Screen name="StayCheckout" component={StayCheckoutScreen} />
      <Stack.Screen name="HotelBooking" component={HotelBookingScreen} />
      <Stack.Screen name="Dining" component={DiningScreen} />
      <Stack.Screen name="TableBookingForm" component={TableBookingFormScreen} />
      <Stack.Screen name="TableBooking" component={TableBookingScreen} />
      <Stack.Screen name="Transport" component={TransportScreen} />
      <Stack.Screen name="Ar" component={ArScreen} />
    </Stack.Navigator>
  );
}
