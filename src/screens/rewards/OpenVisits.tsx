import { useNavigation } from '@react-navigation/native';
import { Group } from '../../components/Group';
import { TextRow } from '../../components/Row';
import { useWords } from '../../components/useWords';
import { useNow } from '../../redux/hooks';
import { useVisits } from '../../redux/rewards/endpoints';
import { visitState } from '../../utils/visits';
import { VisitRow } from './VisitRow';

const MOST_SHOWN = 3;

/** On Rewards: the latest clicks whose outcome is not known yet, and the way to all of them. */
export function OpenVisits() {
  const navigation = useNavigation();
  const { t } = useWords();
  const now = useNow();
  const open =
    useVisits({}).data?.filter(visit => ['waiting', 'open'].includes(visitState(visit, now))) ?? [];
  return (
    <Group>
      {open.slice(0, MOST_SHOWN).map(visit => (
        <VisitRow key={visit.id} visit={visit} />
      ))}
      <TextRow
        icon="mouse-pointer"
        title={t('visit.all')}
        detail={t('visit.allHint')}
        onPress={() => navigation.navigate('Visits')}
      />
    </Group>
  );
}
