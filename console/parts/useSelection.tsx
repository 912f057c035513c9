import { Checkbox } from '@mantine/core';
import { useState } from 'react';
import { MAX_PAGE_SIZE } from '../../contract/rules';
import { useWords } from '../i18n/useWords';

/** Tick boxes for a table's rows. Only a row that is still shown counts as chosen. */
export function useSelection<Row extends { id: string }>(
  rows: Row[],
  nameOf: (row: Row) => string,
) {
  const { t } = useWords();
  const [ids, setIds] = useState<string[]>([]);
  const chosen = rows.filter(({ id }) => ids.includes(id));
  const choose = (some: Row[]) => setIds(some.slice(0, MAX_PAGE_SIZE).map(({ id }) => id));
  const isAll = chosen.length === Math.min(rows.length, MAX_PAGE_SIZE);
  return {
    chosen,
    allBox: (
      <Checkbox
        aria-label={t('table.selectAll')}
        checked={isAll}
        indeterminate={chosen.length > 0 && !isAll}
        onChange={() => choose(isAll ? [] : rows)}
      />
    ),
    boxOf: (row: Row) => (
      <Checkbox
        aria-label={t('table.select', { name: nameOf(row) })}
        checked={ids.includes(row.id)}
        onChange={({ target }) =>
          choose(target.checked ? [...chosen, row] : chosen.filter(({ id }) => id !== row.id))
        }
      />
    ),
  };
}
