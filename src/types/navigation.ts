import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { RegionId } from './region';

export type TabParams = {
  Home: undefined;
  VenueList: undefined;
  Favourites: undefined;
  Alerts: undefined;
};

export type StackParams = {
  Welcome: undefined;
  FirstNotice: undefined;
  FirstArea: undefined;
  Tabs: NavigatorScreenParams<TabParams>;
  Trends: { regionId: RegionId };
  AreaPicker: undefined;
  VenueDetail: { venueId: string };
  Settings: undefined;
  Info: { page: InfoPage };
  Account: undefined;
};

export type InfoPage = 'disclaimer' | 'privacy' | 'sources' | 'about';

export type StackProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export type TabProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  StackProps<'Tabs'>
>;
