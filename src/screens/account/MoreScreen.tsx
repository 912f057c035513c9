import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { Group } from '../../components/Group';
import { LanguageChoice } from '../../components/LanguageChoice';
import { News } from '../../components/Notice';
import { Page } from '../../components/Page';
import { ActionRow, TextRow } from '../../components/Row';
import { Screen, Title } from '../../components/Screen';
import { useWords } from '../../components/useWords';
import { sessionEnded } from '../../redux/auth/slice';
import { useAppSelector } from '../../redux/hooks';

export function MoreScreen() {
  const navigation = useNavigation();
  const { t } = useWords();
  const dispatch = useDispatch();
  const user = useAppSelector(state => state.session.user);
  const [isWarned, setWarned] = useState(false);
  const signOut = () => dispatch(sessionEnded({ by: 'user' }));
  return (
    <Screen place="tab">
      <Page>
        <Title>{t('tab.More')}</Title>
        {user && (
          <Group>
            <TextRow
              icon="user"
              title={user.name}
              detail={user.email}
              onPress={user.canRename ? () => navigation.navigate('Name') : undefined}
            />
            <TextRow
              icon="briefcase"
              title={user.company.name}
              detail={t(user.status === 'left' ? 'role.left' : `role.${user.role}`)}
            />
          </Group>
        )}
        <LanguageChoice />
        <Group title={t('more.account')}>
          <ActionRow
            icon="log-out"
            title={t('more.signOut')}
            onPress={user?.status === 'left' ? () => setWarned(true) : signOut}
          />
          <TextRow
            icon="trash-2"
            color="bad"
            title={t('more.delete')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </Group>
        {isWarned && (
          <News
            tone="waiting"
            icon="alert-triangle"
            text={t('role.noWayBack')}
            hint={t('role.leftHint')}
            action={{ label: t('role.signOutAnyway'), onPress: signOut }}
          />
        )}
      </Page>
    </Screen>
  );
}
