import type { TextKey } from '../types/language';
import type { PsiLevelKey } from '../types/reading';
import type { Venue } from '../types/venue';
import type { Air } from './air';
import { isAtLeast } from './bands';

export interface Guidance {
  verdict: TextKey;
  outdoors: TextKey;
  home: TextKey;
  /** NEA's advice for children when the 24-hour PSI is over 100. */
  psi?: TextKey;
  /** Whether to add the lines on asthma plans and calling 995. */
  urgent: boolean;
}

type UnhealthyPsi = Exclude<PsiLevelKey, 'Good' | 'Moderate'>;

function unhealthyPsi({ psi }: Air): UnhealthyPsi | undefined {
  return !psi || psi.level === 'Good' || psi.level === 'Moderate' ? undefined : psi.level;
}

/**
 * What to tell a parent. Children are in NEA's vulnerable group on both of its scales, so whichever
 * scale is stricter sets the tone, and no line may contradict it.
 */
export function guidanceFor(air: Air): Guidance {
  const { band } = air;
  if (!band) {
    return {
      verdict: 'verdict.Unknown',
      outdoors: 'guidance.outdoors.Unknown',
      home: 'guidance.home.Unknown',
      urgent: false,
    };
  }

  const psi = unhealthyPsi(air);
  const byBand: Guidance = {
    verdict: `verdict.${band}`,
    outdoors: `guidance.outdoors.${band}`,
    home: `guidance.home.${band}`,
    psi: psi && `guidance.psi.${psi}`,
    urgent: isAtLeast(band, 'High'),
  };
  if (!psi || byBand.urgent) return byBand;

  const home = band === 'Normal' ? 'guidance.home.lull' : byBand.home;
  if (psi !== 'Unhealthy') {
    return { ...byBand, verdict: 'verdict.High', outdoors: 'guidance.outdoors.heavyDay', home, urgent: true };
  }
  return band === 'Normal'
    ? { ...byBand, verdict: 'verdict.lull', outdoors: 'guidance.outdoors.lull', home }
    : byBand;
}

/** A few words for a venue whose open-air part lies in air that is bad or unknown. */
export function venueWarning({ setting }: Venue, air: Air): TextKey | undefined {
  if (setting === 'indoor' || (air.band === 'Normal' && !unhealthyPsi(air))) return undefined;
  if (guidanceFor(air).urgent) return 'venueAir.notNow';
  if (setting === 'both') return 'venueAir.stayInside';
  return air.band ? 'venueAir.gentle' : 'venueAir.unknown';
}
