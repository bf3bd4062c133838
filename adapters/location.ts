import type Geolocation from '@react-native-community/geolocation';
import type { LocationOutcome, LocationService } from '../src/types/services';
import { regionAt } from '../src/utils/region';
import { MINUTE, SECOND } from '../src/utils/time';

/** Long enough to read iOS's permission prompt, which shows while the request runs. */
const TIMEOUT = 15 * SECOND;
const PERMISSION_DENIED = 1;

export function createLocation(geolocation: Pick<typeof Geolocation, 'getCurrentPosition'>): LocationService {
  return {
    findRegion() {
      let timer: ReturnType<typeof setTimeout>;
      return new Promise<LocationOutcome>((resolve) => {
        // The library's own time-out does not cover every case in which the system never answers.
        timer = setTimeout(() => resolve('unavailable'), TIMEOUT);
        geolocation.getCurrentPosition(
          ({ coords }) => resolve(regionAt({ lat: coords.latitude, lng: coords.longitude })),
          ({ code }) => resolve(code === PERMISSION_DENIED ? 'denied' : 'unavailable'),
          { enableHighAccuracy: false, timeout: TIMEOUT, maximumAge: 5 * MINUTE },
        );
      }).finally(() => clearTimeout(timer));
    },
  };
}
