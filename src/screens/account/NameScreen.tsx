import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { MAX_NAME_LENGTH } from '../../../contract/people.rules';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { FailureNotice, Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { Screen, Title } from '../../components/Screen';
import { useWords } from '../../components/useWords';
import { accountChanged } from '../../redux/auth/slice';
import { useAppSelector } from '../../redux/hooks';
import { useWrite } from '../../redux/writes/useWrite';
import type { ScreenProps } from '../../utils/routes';

export function NameScreen({ navigation }: ScreenProps<'Name'>) {
  const { t } = useWords();
  const dispatch = useDispatch();
  const user = useAppSelector(state => state.session.user);
  const { send, isBusy, failure } = useWrite('PATCH /me');
  const [name, setName] = useState(user?.name ?? '');
  const isBlank = name.trim() === '';

  async function save() {
    if (isBlank) return;
    const answer = await send({ body: { name } });
    dispatch(accountChanged());
    if (answer?.data) navigation.goBack();
  }

  return (
    <Screen>
      <Page>
        <Title>{t('name.title')}</Title>
        {user?.canRename ? (
          <>
            <Field
              label={t('name.label')}
              error={isBlank ? t('name.missing') : undefined}
              value={name}
              onChangeText={setName}
              onSubmitEditing={() => void save()}
              maxLength={MAX_NAME_LENGTH}
              autoCapitalize="words"
              autoComplete="name"
            />
            <FailureNotice failure={failure} />
            <Button label={t('name.save')} isBusy={isBusy} onPress={() => void save()} />
          </>
        ) : (
          <Notice tone="muted" icon="info" text={t('name.fromRoster')} />
        )}
      </Page>
    </Screen>
  );
}
