import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import {
  CODE_LENGTH,
  CODE_LIFE_MINUTES,
  CODE_PATTERN,
  RESEND_SECONDS,
} from '../../../contract/rules';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { FailureNotice } from '../../components/Notice';
import { Footnote } from '../../components/Page';
import { Screen, Title } from '../../components/Screen';
import { space } from '../../components/theme';
import { useWords } from '../../components/useWords';
import { useAppSelector, useWrite } from '../../redux/hooks';
import { codeEntered, codeRequested } from '../../redux/intents';
import { writeDismissed } from '../../redux/slices/writes';
import { faultsField } from '../../services/failure';
import { Form } from './Form';

function Resend({ email, sentAt }: { email: string; sentAt: number }) {
  const { t } = useWords();
  const dispatch = useDispatch();
  const { isBusy, failure } = useWrite('resend');
  const [now, setNow] = useState(sentAt);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  const seconds = RESEND_SECONDS - Math.floor((now - sentAt) / 1000);
  if (seconds > 0) return <Footnote>{t('signIn.resendIn', { seconds })}</Footnote>;
  return (
    <>
      <Button
        look="secondary"
        label={t('signIn.resend')}
        isBusy={isBusy}
        onPress={() => dispatch(codeRequested({ email, isResend: true }))}
      />
      <FailureNotice failure={failure} />
    </>
  );
}

function CodeForm({ email, sentAt }: { email: string; sentAt: number }) {
  const { t, failure: describe } = useWords();
  const dispatch = useDispatch();
  const { isBusy, failure } = useWrite('verify');
  const [code, setCode] = useState('');
  const [isShort, setShort] = useState(false);

  const submit = (digits: string) => {
    if (CODE_PATTERN.test(digits)) dispatch(codeEntered({ email, code: digits }));
    else setShort(true);
  };
  // No maxLength: it would cut a pasted "012 345" before the space is taken out.
  const change = (text: string) => {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (digits === code) return;
    setCode(digits);
    setShort(false);
    dispatch(writeDismissed('verify'));
    if (digits.length === CODE_LENGTH) submit(digits);
  };
  const isInvalid = isShort || faultsField(failure, 'code');

  return (
    <Form>
      <Title detail={t('signIn.codeSent', { email, minutes: CODE_LIFE_MINUTES })}>
        {t('signIn.codeTitle')}
      </Title>
      <Field
        label={t('signIn.code')}
        error={isInvalid ? t('signIn.codeInvalid') : failure && describe(failure)}
        value={code}
        onChangeText={change}
        onSubmitEditing={() => submit(code)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        variant="title"
        style={styles.digits}
      />
      <Button label={t('signIn.submit')} onPress={() => submit(code)} isBusy={isBusy} />
      <Resend email={email} sentAt={sentAt} />
    </Form>
  );
}

export function CodeScreen() {
  const sent = useAppSelector(state => state.session.codeSent);
  // A new code starts a new form.
  return <Screen>{sent && <CodeForm key={sent.at} email={sent.email} sentAt={sent.at} />}</Screen>;
}

const styles = StyleSheet.create({ digits: { letterSpacing: space.s, textAlign: 'center' } });
