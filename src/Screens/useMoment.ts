import { useWords } from '../components/language';
import { useNow } from '../state/now';
import { useServices } from '../state/services';
import { formatMoment, withZone } from '../utils/formatTime';

/** Words an instant in Singapore time, and says so when the phone is elsewhere. */
export function useMoment(): (instant: string | number) => string {
  const { t } = useWords();
  const { clock } = useServices();
  const now = useNow();
  return (instant) =>
    withZone(t, formatMoment(t, new Date(instant).getTime(), now), clock.utcOffsetMinutes());
}
