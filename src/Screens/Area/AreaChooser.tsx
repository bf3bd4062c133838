import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { RowCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { useWords } from '../../components/language';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { SearchField } from '../../components/TextField';
import type { Area } from '../../types/settings';
import { searchTowns } from '../../utils/townSearch';
import { Locate } from './Locate';

export function AreaChooser({ onChoose }: { onChoose: (area: Area) => void }): ReactNode {
  const { t, local } = useWords();
  const [query, setQuery] = useState('');
  const settledQuery = useDeferredValue(query);
  const towns = useMemo(() => searchTowns(settledQuery), [settledQuery]);

  return (
    <>
      {/* Makes way while searching, so that the results are not under the keyboard. */}
      {query === '' && (
        <>
          <Locate onChoose={(regionId) => onChoose({ areaMode: 'gps', townId: undefined, regionId })} />
          <Section title={t('area.orTown')} />
        </>
      )}
      <SearchField label={t('area.search')} value={query} onChangeText={setQuery} />
      {towns.length ? (
        <RowCard>
          {towns.map(({ id, names, regionId }) => (
            <Row
              key={id}
              title={local(names)}
              // Signs and addresses are in English, so that name helps in every language.
              detail={[t(`region.${regionId}`), ...(local(names) === names.en ? [] : [names.en])].join(' · ')}
              onPress={() => onChoose({ areaMode: 'town', townId: id, regionId })}
            />
          ))}
        </RowCard>
      ) : (
        <EmptyState scene="area" title={t('area.noTown')} body={t('area.tryNearby')} />
      )}
    </>
  );
}
