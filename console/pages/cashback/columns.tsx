import { Text } from '@mantine/core';
import { useWords } from '../../i18n/useWords';
import type { Column } from '../../parts/Table';

interface Owned {
  email: string | null;
  merchant: string;
  orderId: string;
}

export const titleOf = ({ merchant, orderId }: Owned) => `${merchant}, ${orderId}`;

/** Whose order it is, and which. */
export function useOrderColumns(): Column<Owned, never>[] {
  const { t } = useWords();
  return [
    { label: t('field.email'), value: row => row.email },
    { label: t('field.merchant'), isDetail: true, value: row => row.merchant },
    {
      label: t('history.order'),
      value: row => row.orderId,
      view: row => (
        <>
          {row.orderId}
          <Text size="xs">{row.merchant}</Text>
        </>
      ),
    },
  ];
}
