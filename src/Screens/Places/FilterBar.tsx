import { memo, useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { Chip, Chips } from '../../components/Chip';
import { Choice } from '../../components/Choice';
import { useWords } from '../../components/language';
import { Sheet } from '../../components/Sheet';
import { REGION_IDS } from '../../types/region';
import { COST_CEILINGS, COST_TIERS } from '../../types/venue';
import { AGE_GROUP_IDS, AGE_GROUPS, hasFilters, NO_FILTERS, type Filters } from '../../utils/filters';

interface FilterChipProps<T> {
  name: string;
  options: readonly T[];
  chosen: T[];
  label: (option: T) => string;
  detail?: (option: T) => string | undefined;
  onChange: (chosen: T[]) => void;
}

function FilterChip<T extends string>({
  name,
  options,
  chosen,
  label,
  detail,
  onChange,
}: FilterChipProps<T>): ReactNode {
  const { t } = useWords();
  const [open, setOpen] = useState(false);
  const summary = chosen.map(label).join(', ');
  const toggle = (toggled: T): void =>
    onChange(options.filter((option) => chosen.includes(option) !== (option === toggled)));

  return (
    <>
      <Chip
        label={summary || name}
        aria-label={summary ? `${name}: ${summary}` : name}
        active={chosen.length > 0}
        icon="chevronDown"
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={name} onClose={() => setOpen(false)}>
          <RowCard>
            {options.map((option) => (
              <Choice
                key={option}
                role="checkbox"
                title={label(option)}
                detail={detail?.(option)}
                checked={chosen.includes(option)}
                onPress={() => toggle(option)}
              />
            ))}
          </RowCard>
          <Button label={t('common.done')} onPress={() => setOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

interface FilterBarProps {
  filters: Filters;
  onChange: (change: Partial<Filters>) => void;
}

export const FilterBar = memo(function FilterBar({ filters, onChange }: FilterBarProps): ReactNode {
  const { t } = useWords();
  return (
    <Chips>
      <Chip
        role="checkbox"
        label={t('filter.openNow')}
        active={filters.openNow}
        onPress={() => onChange({ openNow: !filters.openNow })}
      />
      <FilterChip
        name={t('filter.setting')}
        options={['indoor', 'outdoor'] as const}
        chosen={filters.sides}
        label={(side) => t(`setting.${side}`)}
        onChange={(sides) => onChange({ sides })}
      />
      <FilterChip
        name={t('filter.age')}
        options={AGE_GROUP_IDS}
        chosen={filters.ages}
        label={(age) => t('venue.ages', AGE_GROUPS[age])}
        onChange={(ages) => onChange({ ages })}
      />
      <FilterChip
        name={t('filter.region')}
        options={REGION_IDS}
        chosen={filters.regions}
        label={(regionId) => t(`region.${regionId}`)}
        onChange={(regions) => onChange({ regions })}
      />
      <FilterChip
        name={t('filter.cost')}
        options={COST_TIERS}
        chosen={filters.costs}
        label={(tier) => t(`cost.${tier}`)}
        detail={(tier) => (tier === 'free' ? undefined : t(`costRange.${tier}`, COST_CEILINGS))}
        onChange={(costs) => onChange({ costs })}
      />
      {hasFilters(filters) && (
        <Chip label={t('filter.reset')} icon="close" active={false} onPress={() => onChange(NO_FILTERS)} />
      )}
    </Chips>
  );
});
