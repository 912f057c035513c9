import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import type { Colleague } from '../../../contract/feed';
import { INSIGHT_DAYS, MAX_NAMED } from '../../../contract/feed.rules';
import type { Insights } from '../../../contract/insights';
import { Group } from '../../components/Group';
import { Notice } from '../../components/Notice';
import { Footnote, Page } from '../../components/Page';
import { PersonRow } from '../../components/PersonRow';
import { Screen, Title } from '../../components/Screen';
import { Freshness, MessageView, Placeholder } from '../../components/states';
import { Text, useLargeText } from '../../components/Text';
import { radius, space } from '../../components/theme';
import { themed } from '../../components/useTheme';
import { useWords } from '../../components/useWords';
import { usePostDraft } from '../../redux/feed/postDraft';
import { useAppSelector } from '../../redux/hooks';
import { useInsights } from '../../redux/insights/endpoints';
import { isRefusal } from '../../services/failure';
import { spoken } from '../../utils/format';
import { WeeklyChart } from './WeeklyChart';

const FIGURES = ['teamSize', 'participants', 'posts', 'comments', 'likes', 'awards'] as const;

function Figures({ insights }: { insights: Insights }) {
  const styles = useStyles();
  const { t, number } = useWords();
  const isLarge = useLargeText();
  return (
    <View style={styles.figures}>
      {FIGURES.map(name => (
        <View
          key={name}
          accessible
          role="group"
          aria-label={spoken(t(`figure.${name}`), number(insights[name]))}
          style={[styles.figure, isLarge && styles.wide]}
        >
          <Text variant="title">{number(insights[name])}</Text>
          <Text variant="detail" color="muted">
            {t(`figure.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

function Unrecognised({ people }: { people: Colleague[] }) {
  const navigation = useNavigation();
  const { t } = useWords();
  const { draft, change } = usePostDraft();
  function credit(person: Colleague) {
    change({
      credited: [person, ...draft.credited.filter(({ id }) => id !== person.id)].slice(
        0,
        MAX_NAMED,
      ),
    });
    navigation.navigate('Compose');
  }
  if (people.length === 0)
    return <Notice tone="good" icon="award" text={t('insights.allRecognised')} />;
  return (
    <Group title={t('insights.unrecognised')}>
      {people.map(person => (
        <PersonRow
          key={person.id}
          person={person}
          deed={t('insights.giveCredit')}
          onPress={() => credit(person)}
        />
      ))}
    </Group>
  );
}

export function InsightsScreen() {
  const { t } = useWords();
  const isManager = useAppSelector(state => state.session.user?.role === 'manager');
  const query = useInsights({});
  const insights = query.data;
  return (
    <Screen>
      <Page>
        <Title detail={t('insights.scope', { days: INSIGHT_DAYS })}>{t('insights.title')}</Title>
        {!isManager || isRefusal(query.failure, 'forbidden') ? (
          <MessageView icon="lock" title={t('insights.managersOnly')} />
        ) : !insights ? (
          <Placeholder query={query} />
        ) : insights.teamSize === 0 ? (
          <MessageView icon="users" title={t('insights.noTeam')} hint={t('insights.noTeamHint')} />
        ) : (
          <>
            <Freshness queries={[query]} />
            <Figures insights={insights} />
            <WeeklyChart weeks={insights.weeks} />
            <Unrecognised people={insights.unrecognised} />
            <Footnote>{t('insights.privacy')}</Footnote>
          </>
        )}
      </Page>
    </Screen>
  );
}

const useStyles = themed(colors => ({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  figure: {
    flexGrow: 1,
    flexBasis: '40%',
    padding: space.m,
    borderRadius: radius.group,
    backgroundColor: colors.surface,
  },
  wide: { flexBasis: '100%' },
}));
