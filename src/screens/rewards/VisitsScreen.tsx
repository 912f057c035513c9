import { PagedList } from '../../components/List';
import { Screen, Title } from '../../components/Screen';
import { Freshness } from '../../components/states';
import { useWords } from '../../components/useWords';
import { useVisits } from '../../redux/rewards/endpoints';
import { VisitRow } from './VisitRow';

export function VisitsScreen() {
  const { t } = useWords();
  const visits = useVisits({});
  return (
    <Screen>
      <PagedList
        query={visits}
        header={
          <>
            <Title detail={t('visit.pick')}>{t('visit.all')}</Title>
            <Freshness queries={[visits]} />
          </>
        }
        renderItem={visit => <VisitRow visit={visit} />}
        empty={{ icon: 'mouse-pointer', title: t('visit.none'), hint: t('rewards.emptyHint') }}
      />
    </Screen>
  );
}
