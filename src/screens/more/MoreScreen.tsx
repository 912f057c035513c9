import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { LOCALES, type Locale } from '../../../contract/rules';
import { Group } from '../../components/Group';
import { Page } from '../../components/Page';
import { TextRow } from '../../components/Row';
import { Screen, Title } from '../../components/Screen';
import { useWords } from '../../components/useWords';
import { useAppSelector } from '../../redux/hooks';
import { signOutRequested } from '../../redux/intents';
import { languageChosen } from '../../redux/slices/session';

/** Each in its own language, so that it can be found from any other. */
const LANGUAGE_NAMES: Record<Locale, string> = {
  en: 'English',
  fr: 'Français (France)',
  'fr-CA': 'Français (Canada)',
};

export function MoreScreen() {
  const navigation = useNavigation();
  const { t } = useWords();
  const dispatch = useDispatch();
  const { user, locale } = useAppSelector(state => state.session);
  return (
    <Screen place="tab">
      <Page>
        <Title>{t('tab.More')}</Title>
        <Group>
          {user && <TextRow icon="user" title={user.email} detail={user.company.name} />}
        </Group>
        <Group title={t('more.language')} isChoice>
          {LOCALES.map(each => (
            <TextRow
              key={each}
              title={LANGUAGE_NAMES[each]}
              checked={each === locale}
              onPress={() => dispatch(languageChosen(each))}
            />
          ))}
        </Group>
        <Group title={t('more.account')}>
          <TextRow
            icon="log-out"
            color="tint"
            title={t('more.signOut')}
            cue={null}
            onPress={() => dispatch(signOutRequested())}
          />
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
