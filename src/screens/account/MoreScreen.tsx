import { useNavigation } from '@react-navigation/native';
import { Group } from '../../components/Group';
import { Page } from '../../components/Page';
import { TextRow } from '../../components/Row';
import { Screen, Title } from '../../components/Screen';
import { useWords } from '../../components/useWords';
import { useAppSelector } from '../../redux/hooks';
import { useUnread } from '../../redux/notifications/endpoints';

export function MoreScreen() {
  const navigation = useNavigation();
  const { t } = useWords();
  const user = useAppSelector(state => state.session.user);
  const count = useUnread().data?.unread ?? 0;
  return (
    <Screen place="tab">
      <Page>
        <Title>{t('tab.More')}</Title>
        {user && (
          <Group>
            <TextRow icon="user" title={user.name} detail={user.email} />
            <TextRow
              icon="briefcase"
              title={user.company.name}
              detail={t(user.status === 'left' ? 'role.left' : `role.${user.role}`)}
            />
          </Group>
        )}
        {user?.status === 'active' && (
          <Group>
            <TextRow
              icon="volume-2"
              title={t('work.title')}
              detail={t('work.hint')}
              onPress={() => navigation.navigate('Work')}
            />
            <TextRow
              icon="package"
              title={t('ads.title')}
              onPress={() => navigation.navigate('Ads')}
            />
            <TextRow
              icon="coffee"
              title={t('dining.title')}
              onPress={() => navigation.navigate('Dining')}
            />
            <TextRow
              icon="tag"
              title={t('prices.title')}
              onPress={() => navigation.navigate('Prices')}
            />
            {user.role === 'manager' && (
              <TextRow
                icon="bar-chart-2"
                title={t('insights.title')}
                onPress={() => navigation.navigate('Insights')}
              />
            )}
          </Group>
        )}
        <Group>
          <TextRow
            icon="bell"
            title={t('inbox.title')}
            detail={count > 0 ? t('inbox.unreadCount', { count }) : undefined}
            onPress={() => navigation.navigate('Notifications')}
          />
          <TextRow
            icon="settings"
            title={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </Group>
      </Page>
    </Screen>
  );
}
