import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';
import { useTheme } from '../components/theme';
import { AccountScreen } from '../Screens/Account/AccountScreen';
import { AreaPickerScreen } from '../Screens/Area/AreaPickerScreen';
import { FirstAreaScreen } from '../Screens/Onboarding/FirstAreaScreen';
import { FirstNoticeScreen } from '../Screens/Onboarding/FirstNoticeScreen';
import { WelcomeScreen } from '../Screens/Onboarding/WelcomeScreen';
import { InfoScreen } from '../Screens/Settings/InfoScreen';
import { SettingsScreen } from '../Screens/Settings/SettingsScreen';
import { TrendsScreen } from '../Screens/Trends/TrendsScreen';
import { VenueDetailScreen } from '../Screens/VenueDetail/VenueDetailScreen';
import { useOnboarded } from '../state/settings';
import type { StackParams } from '../types/navigation';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackParams>();

// Swiping back starts at the edge only, so that it does not take a slide along a chart or a photo.
const OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

/** With Metro's inline requires, `getComponent` keeps a screen's code from running until it is opened. */
export function Navigator(): ReactNode {
  const { scheme, colours } = useTheme();
  const onboarded = useOnboarded();
  const theme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colours.paper } };
  }, [scheme, colours]);

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={OPTIONS}>
        {onboarded ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="Trends" getComponent={() => TrendsScreen} />
            <Stack.Screen name="AreaPicker" getComponent={() => AreaPickerScreen} />
            <Stack.Screen name="VenueDetail" getComponent={() => VenueDetailScreen} />
            <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
            <Stack.Screen name="Info" getComponent={() => InfoScreen} />
            <Stack.Screen name="Account" getComponent={() => AccountScreen} />
          </>
        ) : (
          <>
            <Stack.Screen name="Welcome" getComponent={() => WelcomeScreen} />
            <Stack.Screen name="FirstNotice" getComponent={() => FirstNoticeScreen} />
            <Stack.Screen name="FirstArea" getComponent={() => FirstAreaScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
