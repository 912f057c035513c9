import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PillButton, Pills } from './PillButton';
import { SearchField } from './SearchField';
import { useWords } from './useWords';

interface Props {
  label: string;
  onSearch: (q: string) => void;
  /** How many filters are set. */
  applied: number;
  onFilter: () => void;
  /** Further pills, after Filter. */
  children: ReactNode;
}

export function SearchAndFilter({ label, onSearch, applied, onFilter, children }: Props) {
  const { t } = useWords();
  return (
    <View>
      <SearchField label={label} onSearch={onSearch} />
      <Pills>
        <PillButton icon="sliders" text={t('filter.title')} count={applied} onPress={onFilter} />
        {children}
      </Pills>
    </View>
  );
}
