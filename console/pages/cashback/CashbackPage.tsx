import { useWords } from '../../i18n/useWords';
import { Heading } from '../../parts/Page';
import { PageTabs } from '../../parts/PageTabs';
import { Claims } from './Claims';
import { Corrections } from './Corrections';
import { PendingOrders } from './PendingOrders';
import { Unmatched } from './Unmatched';

export function CashbackPage() {
  const { t } = useWords();
  return (
    <>
      <Heading title={t('page.cashback')} />
      <PageTabs
        labelOf={name => t(`queue.${name}`)}
        panels={{
          due: <PendingOrders show="due" />,
          large: <PendingOrders show="large" />,
          claims: <Claims />,
          corrections: <Corrections />,
          unmatched: <Unmatched />,
          all: <PendingOrders show="all" />,
        }}
      />
    </>
  );
}
