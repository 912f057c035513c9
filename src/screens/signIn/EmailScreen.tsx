import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { isEmail, normalizeEmail } from '../../../contract/rules';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { Footnote } from '../../components/Page';
import { Screen, Title } from '../../components/Screen';
import { useWords } from '../../components/useWords';
import { useAppSelector, useWrite } from '../../redux/hooks';
import { codeRequested } from '../../redux/intents';
import { writeDismissed } from '../../redux/slices/writes';
import { faultsField } from '../../services/failure';
import type { ScreenProps } from '../../utils/routes';
import { CardFan } from './CardFan';
import { Form } from './Form';

export function EmailScreen({ navigation }: ScreenProps<'Email'>) {
  const { t, failure: describe } = useWords();
  const dispatch = useDispatch();
  const { isBusy, failure } = useWrite('code');
  const sent = useAppSelector(state => state.session.codeSent);
  const [typed, setTyped] = useState('');
  const [isMalformed, setMalformed] = useState(false);

  useEffect(() => {
    if (sent) navigation.navigate('Code');
  }, [navigation, sent]);

  const change = (text: string) => {
    setTyped(text);
    setMalformed(false);
    dispatch(writeDismissed('code'));
  };
  const submit = () => {
    const email = normalizeEmail(typed);
    if (isEmail(email)) dispatch(codeRequested({ email, isResend: false }));
    else setMalformed(true);
  };
  const isInvalid = isMalformed || faultsField(failure, 'email');

  return (
    <Screen place="first">
      <Form>
        <CardFan />
        <Title detail={t('signIn.pitch')}>{t('app.name')}</Title>
        <Field
          label={t('signIn.email')}
          placeholder={t('signIn.emailExample')}
          error={isInvalid ? t('signIn.emailInvalid') : failure && describe(failure)}
          value={typed}
          onChangeText={change}
          onSubmitEditing={submit}
          inputMode="email"
          autoComplete="email"
          enterKeyHint="send"
        />
        <Button label={t('signIn.sendCode')} onPress={submit} isBusy={isBusy} />
        <Footnote>{t('signIn.noPassword')}</Footnote>
      </Form>
    </Screen>
  );
}
