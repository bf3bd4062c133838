import type { ReactNode } from 'react';
import { BandPill } from '../../components/Band';
import { useWords } from '../../components/language';
import { useAir } from '../../state/air';
import type { Venue } from '../../types/venue';
import { formatBand } from '../../utils/bandText';
import { venueWarning } from '../../utils/guidance';

/** The air in the venue's own region, which may differ from the user's. */
export function VenueAir({ venue, onlyWarning }: { venue: Venue; onlyWarning?: boolean }): ReactNode {
  const { t } = useWords();
  const air = useAir(venue.regionId);
  const warning = venueWarning(venue, air);
  if (onlyWarning && !warning) return null;

  const label = t('venueAir.label', { region: t(`region.${venue.regionId}`), band: formatBand(t, air) });
  return <BandPill band={air.band} label={warning ? `${label} · ${t(warning)}` : label} />;
}
