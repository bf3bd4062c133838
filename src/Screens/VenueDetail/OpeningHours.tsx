import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { useWords } from '../../components/language';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { useCatalogue } from '../../state/catalogue';
import { useNow } from '../../state/now';
import type { Venue } from '../../types/venue';
import { formatWeekday } from '../../utils/formatTime';
import { hoursDoubt, venueDay, type VenueDay } from '../../utils/hours';
import { formatPeriod } from '../../utils/hoursText';
import { ZoneFootnote } from '../ZoneFootnote';

function DayRow({ day: { weekday, daysAhead, periods, holiday, mayDiffer } }: { day: VenueDay }): ReactNode {
  const { t, local } = useWords();
  const variant = daysAhead ? 'small' : 'label';
  const name = formatWeekday(t, weekday, 'long');
  const times = periods?.map((period) => formatPeriod(t, period)).join('\n') ?? t('hours.unknown');
  return (
    <View role="listitem" accessible>
      <View style={styles.day}>
        <Text variant={variant}>{daysAhead ? name : t('hours.today', { day: name })}</Text>
        <Text variant={variant}>{times || t('hours.closed')}</Text>
      </View>
      {holiday && (
        <Text variant="caption" colour="caution">
          {mayDiffer ? `${local(holiday.names)} · ${t('hours.mayDiffer')}` : local(holiday.names)}
        </Text>
      )}
    </View>
  );
}

/** The seven days from today, with holidays and dated exceptions applied. */
export function OpeningHours({ venue }: { venue: Venue }): ReactNode {
  const { t } = useWords();
  const { holidays } = useCatalogue();
  const now = useNow();
  const doubt = hoursDoubt(venue, now);
  const week = Array.from({ length: 7 }, (_, daysAhead) => venueDay(venue, holidays, now, daysAhead));

  return (
    <>
      <Section title={t('hours.title')} />
      <Card>
        {venue.hours.length ? (
          <View role="list" aria-label={t('hours.title')} style={styles.week}>
            {week.map((day) => (
              <DayRow key={day.date} day={day} />
            ))}
          </View>
        ) : (
          <Text variant="small">{t('hours.noSource')}</Text>
        )}
        {doubt && (
          <Text variant="caption" colour="caution">
            {doubt === 'undated' ? t('hours.undatedSource') : t('hours.oldSource', doubt)}
          </Text>
        )}
      </Card>
      <ZoneFootnote />
    </>
  );
}

const styles = StyleSheet.create({
  week: { gap: space.sm },
  day: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
});
