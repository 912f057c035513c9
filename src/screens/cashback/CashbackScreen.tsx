import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { Merchant } from '../../../contract/schemas';
import { BrandMark } from '../../components/BrandMark';
import { PagedList } from '../../components/List';
import { useFresh } from '../../components/query';
import { Row } from '../../components/Row';
import { Screen, Title } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Freshness } from '../../components/states';
import { Text } from '../../components/Text';
import { useWords } from '../../components/useWords';
import { useMerchantsInfiniteQuery } from '../../redux/api';
import { spoken } from '../../utils/format';

function BrandRow({ brand }: { brand: Merchant }) {
  const navigation = useNavigation();
  const { t, percent } = useWords();
  const rate = t('cashback.rate', { rate: percent(brand.cashbackRatePct ?? 0) });
  return (
    <Row
      label={spoken(brand.name, rate)}
      leading={<BrandMark brand={brand} />}
      onPress={() => navigation.navigate('Brand', { id: brand.id })}
    >
      <Text variant="strong">{brand.name}</Text>
      <Text variant="label" color="good">
        {rate}
      </Text>
    </Row>
  );
}

export function CashbackScreen() {
  const { t } = useWords();
  const [q, setQuery] = useState('');
  const brands = useFresh('catalog', useMerchantsInfiniteQuery({ q, cashback: 'true' }));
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
