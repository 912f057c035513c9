import { useState } from 'react';
import { BrandRow } from '../../components/BrandRow';
import { PagedList } from '../../components/List';
import { Screen, Title } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Freshness } from '../../components/states';
import { useWords } from '../../components/useWords';
import { useMerchants } from '../../redux/offers/endpoints';

export function CashbackScreen() {
  const { t } = useWords();
  const [q, setQuery] = useState('');
  const brands = useMerchants({ query: { q, cashback: 'true' } });
  return (
    <Screen place="tab">
      <PagedList
        query={brands}
        header={
          <>
            <Title detail={t('cashback.pitch')}>{t('cashback.title')}</Title>
            <Freshness queries={[brands]} />
            <SearchField label={t('cashback.search')} onSearch={setQuery} />
          </>
        }
        keep={brand => brand.cashbackRatePct !== null}
        renderItem={brand => <BrandRow brand={brand} />}
        empty={{
          icon: q ? 'search' : 'percent',
          title: t('cashback.empty'),
          hint: t(q ? 'cashback.noMatchHint' : 'cashback.emptyHint'),
        }}
      />
    </Screen>
  );
}
