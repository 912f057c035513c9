import { PagedList } from '../../components/List';
import { FailureNotice } from '../../components/Notice';
import { PersonRow } from '../../components/PersonRow';
import { Screen, Title } from '../../components/Screen';
import { Freshness } from '../../components/states';
import { useTapGuard } from '../../components/useTapGuard';
import { useWords } from '../../components/useWords';
import { useBlocked } from '../../redux/feed/endpoints';
import { useWrite } from '../../redux/writes/useWrite';

function Blocked() {
  const { t } = useWords();
  const blocked = useBlocked({});
  const { send, isBusy, failure } = useWrite('DELETE /blocks/:userId');
  // The next row moves up under the thumb.
  const { disabled } = useTapGuard(undefined, isBusy);
  return (
    <PagedList
      query={blocked}
      header={
        <>
          <Title>{t('block.list')}</Title>
          <Freshness queries={[blocked]} />
          <FailureNotice failure={failure} />
        </>
      }
      renderItem={person => (
        <PersonRow
          person={person}
          deed={t('block.undo')}
          disabled={disabled}
          onPress={() => void send({ params: { userId: person.id } })}
        />
      )}
      empty={{ icon: 'slash', title: t('block.none'), hint: t('block.noneHint') }}
    />
  );
}

export const BlockedScreen = () => (
  <Screen>
    <Blocked />
  </Screen>
);
