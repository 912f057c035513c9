import { Group } from '../../components/Group';
import { Notice } from '../../components/Notice';
import { Footnote, Page } from '../../components/Page';
import { PersonRow } from '../../components/PersonRow';
import { Screen, Title } from '../../components/Screen';
import { Freshness, MissingScreen } from '../../components/states';
import { Text } from '../../components/Text';
import { useWords } from '../../components/useWords';
import { useAnnouncementRecord } from '../../redux/work/endpoints';
import type { ScreenProps } from '../../utils/routes';

export function AnnouncementScreen({ navigation, route }: ScreenProps<'Announcement'>) {
  const { t, day, points } = useWords();
  const query = useAnnouncementRecord(route.params.id);
  if (!query.data) return <MissingScreen query={query} />;

  const { kind, title, body, createdAt, recipients, recipientCount, myPoints } = query.data;
  const others = recipientCount - recipients.length;
  return (
    <Screen>
      <Page>
        <Title detail={`${t(`work.${kind}`)} · ${day(createdAt)}`}>{title}</Title>
        <Freshness queries={[query]} />
        {myPoints !== null && myPoints > 0 && (
          <Notice
            tone="good"
            icon="award"
            text={t('work.youGot', { points: points(myPoints) })}
            hint={t('work.private')}
            action={{
              label: t('work.seeRewards'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Rewards' }),
            }}
          />
        )}
        <Text selectable>{body}</Text>
        {recipients.length > 0 && (
          <Group title={t('work.recipients')}>
            {recipients.map(person => (
              <PersonRow key={person.id} person={person} />
            ))}
          </Group>
        )}
        {others > 0 && <Footnote>{t('work.others', { count: others })}</Footnote>}
      </Page>
    </Screen>
  );
}
