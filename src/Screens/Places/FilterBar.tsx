import { memo, useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { Chip, Chips } from '../../components/Chip';
import { Choice } from '../../components/Choice';
import { useWords } from '../../components/language';
import { Sheet } from '../../components/Sheet';
import type { TextKey, Translate } from '../../types/language';
import { REGION_IDS } from '../../types/region';
import { COST_CEILINGS, COST_TIERS } from '../../types/venue';
import { AGE_GROUP_IDS, AGE_GROUPS, hasFilters, NO_FILTERS, type Filters } from '../../utils/filters';

type Kind = Exclude<keyof Filters, 'openNow'>;

interface Option {
  id: string;
  label: string;
  detail?: string;
}

const KINDS: Record<Kind, { name: TextKey; options: (t: Translate) => Option[] }> = {
  sides: {
    name: 'filter.setting',
    options: (t) => (['indoor', 'outdoor'] as const).map((id) => ({ id, label: t(`setting.${id}`) })),
  },
  ages: {
    name: 'filter.age',
    options: (t) => AGE_GROUP_IDS.map((id) => ({ id, label: t('venue.ages', AGE_GROUPS[id]) })),
  },
  regions: {
    name: 'filter.region',
    options: (t) => REGION_IDS.map((id) => ({ id, label: t(`region.${id}`) })),
  },
  costs: {
    name: 'filter.cost',
    options: (t) =>
      COST_TIERS.map((id) => ({
        id,
        label: t(`cost.${id}`),
        detail: id === 'free' ? undefined : t(`costRange.${id}`, COST_CEILINGS),
      })),
  },
};

interface FilterChipProps {
  kind: Kind;
  chosen: string[];
  onChange: (change: Partial<Filters>) => void;
}

const FilterChip = memo(function FilterChip({ kind, chosen, onChange }: FilterChipProps): ReactNode {
  const { t } = useWords();
  const [open, setOpen] = useState(false);
  const name = t(KINDS[kind].name);
  const options = KINDS[kind].options(t);
  const summary = options.flatMap(({ id, label }) => (chosen.includes(id) ? label : [])).join(', ');
  const toggle = (id: string): void =>
    onChange({ [kind]: chosen.includes(id) ? chosen.filter((other) => other !== id) : [...chosen, id] });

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
            {options.map(({ id, label, detail }) => (
              <Choice
                key={id}
                role="checkbox"
                title={label}
                detail={detail}
                checked={chosen.includes(id)}
                onPress={() => toggle(id)}
              />
            ))}
          </RowCard>
          <Button label={t('common.done')} onPress={() => setOpen(false)} />
        </Sheet>
      )}
    </>
  );
});

interface FilterBarProps extends Pick<FilterChipProps, 'onChange'> {
  filters: Filters;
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
      {(Object.keys(KINDS) as Kind[]).map((kind) => (
        <FilterChip key={kind} kind={kind} chosen={filters[kind]} onChange={onChange} />
      ))}
      {hasFilters(filters) && (
        <Chip label={t('filter.reset')} icon="close" active={false} onPress={() => onChange(NO_FILTERS)} />
      )}
    </Chips>
  );
});
