import { useDispatch } from 'react-redux';
import { Group } from '../../components/Group';
import { Page } from '../../components/Page';
import { ActionRow, TextRow } from '../../components/Row';
import { Screen, Title } from '../../components/Screen';
import { Placeholder } from '../../components/states';
import { useWords } from '../../components/useWords';
import { useHelp } from '../../redux/account/endpoints';
import { linkOpened } from '../../redux/device/saga';

const QUESTIONS = ['points', 'missing', 'employer', 'leaving'] as const;

export function HelpScreen() {
  const { t } = useWords();
  const dispatch = useDispatch();
  const help = useHelp({});
  const { supportEmail, privacyUrl } = help.data ?? {};
  return (
    <Screen>
      <Page>
        <Title>{t('help.title')}</Title>
        <Group>
          {QUESTIONS.map(each => (
            <TextRow key={each} title={t(`question.${each}`)} detail={t(`answer.${each}`)} />
          ))}
        </Group>
        {!help.data && <Placeholder query={help} />}
        <Group>
          {supportEmail && (
            <ActionRow
              icon="mail"
              title={t('help.write')}
              detail={supportEmail}
              onPress={() => dispatch(linkOpened({ url: `mailto:${supportEmail}` }))}
            />
          )}
          {privacyUrl && (
            <ActionRow
              icon="shield"
              title={t('help.privacy')}
              onPress={() => dispatch(linkOpened({ url: privacyUrl }))}
            />
          )}
        </Group>
      </Page>
    </Screen>
  );
}
