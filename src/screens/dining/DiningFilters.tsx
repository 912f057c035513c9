import { useState } from 'react';
import { CheckRow } from '../../components/CheckRow';
import { Chips } from '../../components/Chips';
import { FilterSheet } from '../../components/FilterSheet';
import { Group, SectionTitle } from '../../components/Group';
import { Placeholder } from '../../components/states';
import { useWords } from '../../components/useWords';
import type { ListQuery } from '../../redux/reads/define';

export interface Filters {
  cuisines: string[];
  minDiscount: number;
}

export const NO_FILTERS: Filters = { cuisines: [], minDiscount: 0 };

const DISCOUNTS = [0, 10, 15, 20, 25];

interface Props {
  filters: Filters;
  known: ListQuery<{ name: string }>;
  onDone: (filters: Filters) => void;
}

export function DiningFilters({ filters, known, onDone }: Props) {
  const { t, percent } = useWords();
  const [chosen, choose] = useState(filters);
  const { cuisines, minDiscount } = chosen;
  const names = [...new Set([...(known.data ?? []).map(({ name }) => name), ...filters.cuisines])];
  const toggle = (name: string) =>
    choose({
      minDiscount,
      cuisines: names.filter(each => cuisines.includes(each) !== (each === name)),
    });

  return (
    <FilterSheet
      onApply={() => onDone(chosen)}
      onClear={() => onDone(NO_FILTERS)}
      onClose={() => onDone(filters)}
    >
      <SectionTitle>{t('dining.discount')}</SectionTitle>
      <Chips
        isWrapped
        label={t('dining.discount')}
        options={DISCOUNTS.map(least => ({
          value: String(least),
          label: least === 0 ? t('common.all') : t('dining.atLeast', { rate: percent(least) }),
        }))}
        selected={String(minDiscount)}
        onSelect={least => choose({ cuisines, minDiscount: Number(least) })}
      />
      <Group title={t('dining.cuisine')}>
        {names.map(name => (
          <CheckRow
            key={name}
            label={name}
            isChecked={cuisines.includes(name)}
            onToggle={() => toggle(name)}
          />
        ))}
      </Group>
      {!known.data && <Placeholder query={known} />}
    </FilterSheet>
  );
}
