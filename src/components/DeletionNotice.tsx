import { useDispatch } from 'react-redux';
import { deletionNewsChanged } from '../redux/auth/slice';
import { useAppSelector } from '../redux/hooks';
import { News } from './Notice';
import { useWords } from './useWords';

/** Says that the account is to be erased, or no longer is, until that is dismissed. */
export function DeletionNotice() {
  const { t, day } = useWords();
  const dispatch = useDispatch();
  const news = useAppSelector(state => state.session.deletion);
  if (!news) return null;

  const action = {
    label: t('common.dismiss'),
    onPress: () => dispatch(deletionNewsChanged(undefined)),
  };
  return news === 'cancelled' ? (
    <News
      tone="good"
      icon="check-circle"
      text={t('deletion.cancelled')}
      hint={t('deletion.cancelledHint')}
      action={action}
    />
  ) : (
    <News
      tone="waiting"
      icon="trash-2"
      text={t('deletion.scheduled', { date: day(news.erasesAt) })}
      hint={t('deletion.scheduledHint')}
      action={action}
    />
  );
}
