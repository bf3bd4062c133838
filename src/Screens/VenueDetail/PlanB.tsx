import type { ReactNode } from 'react';
import { useWords } from '../../components/language';
import { Section } from '../../components/Section';
import { useCatalogue } from '../../state/catalogue';
import { useNow } from '../../state/now';
import type { Venue } from '../../types/venue';
import { planB } from '../../utils/planB';
import { VenueCard } from '../Places/VenueCard';

export function PlanB({ venue, onOpen }: { venue: Venue; onOpen: (venueId: string) => void }): ReactNode {
  const { t } = useWords();
  const plan = planB(venue, useCatalogue(), useNow());
  return (
    plan && (
      <>
        <Section title={t('venue.planB', { km: plan.km.toFixed(1) })} />
        <VenueCard venue={plan.venue} onOpen={onOpen} />
      </>
    )
  );
}
