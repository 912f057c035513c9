import { Group } from '../../components/Group';
import { LanguageChoice } from '../../components/LanguageChoice';
import { Page } from '../../components/Page';
import { TextRow } from '../../components/Row';
import { Screen, Title } from '../../components/Screen';
import { useWords } from '../../components/useWords';
import { useAppSelector } from '../../redux/hooks';
import type { ScreenProps } from '../../utils/routes';
import { AlertSwitches } from './AlertSwitches';
import { SignOutRow } from './SignOutRow';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useWords();
  const user = useAppSelector(state => state.session.user);
  if (!user) return null;
  return (
    <Screen>
      <Page>
        <Title>{t('settings.title')}</Title>
        <Group>
          <TextRow
            icon="user"
            title={t('name.title')}
            detail={user.name}
            onPress={() => navigation.navigate('Name')}
          />
          <TextRow
            icon="help-circle"
            title={t('help.title')}
            onPress={() => navigation.navigate('Help')}
          />
          {user.status === 'active' && (
            <TextRow
              icon="slash"
              title={t('block.list')}
              onPress={() => navigation.navigate('Blocked')}
            />
          )}
        </Group>
        <LanguageChoice />
        <AlertSwitches user={user} />
        <Group title={t('more.account')}>
          <SignOutRow />
          <TextRow
            icon="trash-2"
            color="bad"
            title={t('more.delete')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </Group>
      </Page>
    </Screen>
  );
}
