import { AnnouncementRow } from '../../components/AnnouncementRow';
import { PagedList } from '../../components/List';
import { Screen, Title } from '../../components/Screen';
import { Freshness } from '../../components/states';
import { useWords } from '../../components/useWords';
import { useAppSelector } from '../../redux/hooks';
import { useAnnouncements } from '../../redux/work/endpoints';

export function WorkScreen() {
  const { t } = useWords();
  const company = useAppSelector(state => state.session.user?.company.name);
  const announcements = useAnnouncements({});
  return (
    <Screen>
      <PagedList
        query={announcements}
        header={
          <>
            <Title detail={company}>{t('work.title')}</Title>
            <Freshness queries={[announcements]} />
          </>
        }
        renderItem={announcement => <AnnouncementRow announcement={announcement} />}
        empty={{ icon: 'volume-2', title: t('work.empty'), hint: t('work.emptyHint') }}
      />
    </Screen>
  );
}
