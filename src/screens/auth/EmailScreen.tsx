import { useEffect, useState } from 'react';
import { isEmail, normalizeEmail } from '../../../contract/auth.rules';
import { Button } from '../../components/Button';
import { DeletionNotice } from '../../components/DeletionNotice';
import { Field } from '../../components/Field';
import { Form } from '../../components/Form';
import { LanguageChoice } from '../../components/LanguageChoice';
import { Notice } from '../../components/Notice';
import { Footnote } from '../../components/Page';
import { Screen, Title } from '../../components/Screen';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useWords } from '../../components/useWords';
import { useAppSelector } from '../../redux/hooks';
import { faultsField } from '../../services/failure';
import type { ScreenProps } from '../../utils/routes';
import { CardFan } from './CardFan';
import { useCodeRequest, useSecondsUntil } from './useCodeRequest';

function Wait({ until }: { until: number }) {
  const { t } = useWords();
  const seconds = useSecondsUntil(until);
  const text = t('signIn.wait', { seconds });
  const [firstText] = useState(text);
  useAnnouncement(firstText);
  return seconds > 0 && <Notice tone="waiting" icon="clock" text={text} />;
}

export function EmailScreen({ navigation }: ScreenProps<'Email'>) {
  const { t, failure: describe } = useWords();
  const { request, isBusy, failure, waitUntil, dismiss } = useCodeRequest();
  const sent = useAppSelector(state => state.session.sentCode);
  const [typed, setTyped] = useState('');
  const [isMalformed, setMalformed] = useState(false);

  // After a restart on the Code screen, going back finds the address that was typed.
  if (sent && typed === '') setTyped(sent.email);
  useEffect(() => {
    if (sent) navigation.navigate('Code');
  }, [navigation, sent]);

  const change = (text: string) => {
    setTyped(text);
    setMalformed(false);
    dismiss();
  };
  const submit = () => {
    const email = normalizeEmail(typed);
    if (isEmail(email)) void request(email);
    else setMalformed(true);
  };
  const isInvalid = isMalformed || faultsField(failure, 'email');

  return (
    <Screen place="first">
      <Form>
        <DeletionNotice />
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
        {waitUntil > 0 && <Wait until={waitUntil} />}
        <Button label={t('signIn.sendCode')} onPress={submit} isBusy={isBusy} />
        <Footnote>{t('signIn.noPassword')}</Footnote>
        <LanguageChoice />
      </Form>
    </Screen>
  );
}
