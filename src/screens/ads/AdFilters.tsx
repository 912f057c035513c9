import { useState } from 'react';
import { AD_CATEGORIES, MAX_PRICE, type AdCategory } from '../../../contract/ads.rules';
import { AmountField } from '../../components/AmountField';
import { CheckRow } from '../../components/CheckRow';
import { FilterSheet } from '../../components/FilterSheet';
import { Group } from '../../components/Group';
import { useWords } from '../../components/useWords';
import { readRupees } from '../../utils/amounts';

export interface Filters {
  categories: AdCategory[];
  minPrice?: number;
  maxPrice?: number;
}

export const NO_FILTERS: Filters = { categories: [] };

interface Props {
  filters: Filters;
  onDone: (filters: Filters) => void;
}

const readBound = (typed: string) => (typed.trim() === '' ? undefined : readRupees(typed));

export function AdFilters({ filters, onDone }: Props) {
  const { t } = useWords();
  const [categories, setCategories] = useState(filters.categories);
  const [from, setFrom] = useState(String(filters.minPrice ?? ''));
  const [to, setTo] = useState(String(filters.maxPrice ?? ''));
  const [isTried, setTried] = useState(false);
  const [min, max] = [readBound(from), readBound(to)];
  const isBackwards = typeof min === 'number' && typeof max === 'number' && min > max;
  const errorOf = (bound: typeof min) =>
    isTried && typeof bound === 'string' ? t(`amount.${bound}`) : undefined;

  function apply() {
    setTried(true);
    if (typeof min === 'string' || typeof max === 'string' || isBackwards) return;
    onDone({
      categories,
      minPrice: min && Math.min(min, MAX_PRICE + 1),
      maxPrice: max && Math.min(max, MAX_PRICE),
    });
  }
  const toggle = (name: AdCategory) =>
    setCategories(AD_CATEGORIES.filter(each => categories.includes(each) !== (each === name)));

  return (
    <FilterSheet onApply={apply} onClear={() => onDone(NO_FILTERS)} onClose={() => onDone(filters)}>
      <AmountField
        label={t('ads.minPrice')}
        error={errorOf(min)}
        value={from}
        onChangeText={setFrom}
      />
      <AmountField
        label={t('ads.maxPrice')}
        error={isTried && isBackwards ? t('ads.backwards') : errorOf(max)}
        value={to}
        onChangeText={setTo}
      />
      <Group>
        {AD_CATEGORIES.map(name => (
          <CheckRow
            key={name}
            label={t(`adCategory.${name}`)}
            isChecked={categories.includes(name)}
            onToggle={() => toggle(name)}
          />
        ))}
      </Group>
    </FilterSheet>
  );
}
