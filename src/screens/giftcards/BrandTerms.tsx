import type { GiftCardProduct } from '../../../contract/giftcards';
import { Group } from '../../components/Group';
import { TextRow } from '../../components/Row';
import { useWords } from '../../components/useWords';

const ICONS = { online: 'globe', store: 'shopping-bag', both: 'shopping-bag' } as const;

export function BrandTerms({
  brand,
}: {
  brand: Pick<GiftCardProduct, 'use' | 'howToUse' | 'terms'>;
}) {
  const { t } = useWords();
  const { use, howToUse, terms } = brand;
  if (!use && !howToUse && !terms) return null;
  return (
    <Group>
      {use && <TextRow icon={ICONS[use]} color="ink" title={t(`use.${use}`)} />}
      {howToUse && <TextRow title={t('cards.howToUse')} detail={howToUse} />}
      {terms && <TextRow title={t('cards.terms')} detail={terms} />}
    </Group>
  );
}
