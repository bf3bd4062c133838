import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect, type ReactNode } from 'react';
import { AlertsScreen } from '../Screens/Alerts/AlertsScreen';
import { HomeScreen } from '../Screens/Home/HomeScreen';
import { FavouritesScreen } from '../Screens/Places/FavouritesScreen';
import { VenueListScreen } from '../Screens/Places/VenueListScreen';
import { useServices } from '../state/services';
import type { StackProps, TabParams } from '../types/navigation';
import { linkedVenueId } from '../utils/links';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs({ navigation }: StackProps<'Tabs'>): ReactNode {
  const { system } = useServices();

  // Links are followed from here, so the one that launched a fresh install waits until onboarding is over.
  useEffect(
    () =>
      system.onLink((url) => {
        const venueId = linkedVenueId(url);
        if (venueId) navigation.navigate('VenueDetail', { venueId });
        else navigation.popTo('Tabs', { screen: 'Home' });
      }),
    [system, navigation],
  );

  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" getComponent={() => HomeScreen} />
      <Tab.Screen name="VenueList" getComponent={() => VenueListScreen} />
      <Tab.Screen name="Favourites" getComponent={() => FavouritesScreen} />
      <Tab.Screen name="Alerts" getComponent={() => AlertsScreen} />
    </Tab.Navigator>
  );
}
