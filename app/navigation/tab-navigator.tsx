import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { BookingsScreen } from '@/app/bookings/bookings-screen';
import { ExploreScreen } from '@/app/explore/explore-screen';
import { HomeScreen } from '@/app/home/home-screen';
import { ItineraryScreen } from '@/app/itinerary/itinerary-screen';
import { MapScreen } from '@/app/map/map-screen';
import { TabBar } from '@/components/ui/tab-bar';

import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Explore" component={ExploreScreen} />
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Itinerary" component={ItineraryScreen} />
      <Tab.Screen name="Bookings" component={BookingsScreen} />
    </Tab.Navigator>
  );
}
