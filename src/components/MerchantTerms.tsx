import { useMerchantTerms } from '../redux/offers/endpoints';
import { Group } from './Group';
import { TextRow } from './Row';
import { useWords } from './useWords';

/** What a brand says of its cashback, where it says anything. */
export function MerchantTerms({ id }: { id: string }) {
  const { t } = useWords();
  const { cashbackTerms, returnWindowDays: count } = useMerchantTerms(id).data ?? {};
  const hasWindow = typeof count === 'number' && count > 0;
  if (!cashbackTerms && !hasWindow) return null;
  return (
    <Group title={t('cashback.terms')}>
      {cashbackTerms ? <TextRow title={cashbackTerms} /> : null}
      {hasWindow && <TextRow icon="calendar" title={t('cashback.window', { count })} />}
    </Group>
  );
}
