import { useState } from 'react';
import type { RankedMerchant } from '../../../contract/offers';
import { PAGE_SIZE } from '../../../contract/rules';
import { BrandRow } from '../../components/BrandRow';
import { Group } from '../../components/Group';
import { FailureNotice } from '../../components/Notice';
import { TextRow } from '../../components/Row';
import { useWords } from '../../components/useWords';
import type { ListQuery } from '../../redux/reads/define';

/** Few enough that the offers still start on the first screen. */
const SHOWN_AT_FIRST = 3;

interface Props {
  brands: RankedMerchant[];
  more: ListQuery<RankedMerchant>['more'];
}

/** The brands that match a search or a category, above its offers. */
export function FoundBrands({ brands, more }: Props) {
  const { t } = useWords();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const showMore = () => {
    setShown(Math.min(shown, brands.length) + PAGE_SIZE);
    if (brands.length < shown + PAGE_SIZE) more?.load();
  };
  return (
    <>
      <Group title={t('home.brands')}>
        {brands.slice(0, shown).map(brand => (
          <BrandRow key={brand.id} brand={brand} />
        ))}
        {(brands.length > shown || more) && (
          <TextRow
            color="tint"
            title={t(more?.isLoading ? 'common.loading' : 'home.moreBrands')}
            cue="chevron-down"
            onPress={showMore}
          />
        )}
      </Group>
      <FailureNotice failure={more?.failure} title={t('error.moreTitle')} />
    </>
  );
}
