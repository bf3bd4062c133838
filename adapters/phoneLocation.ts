import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import type { LocationService } from '../src/types/services';
import { createLocation } from './location';

export const phoneLocation: LocationService = {
  async findRegion() {
    // On Android the library would ask for the precise position too, so the app asks for itself.
    const asksItself = Platform.OS === 'android';
    Geolocation.setRNConfiguration({
      skipPermissionRequests: asksItself,
      authorizationLevel: 'whenInUse',
      enableBackgroundLocationUpdates: false,
      locationProvider: 'android',
    });
    if (asksItself) {
      const answer = await PermissionsAndroid.request('android.permission.ACCESS_COARSE_LOCATION');
      if (answer !== 'granted') return 'denied';
    }
    return createLocation(Geolocation).findRegion();
  },
};
