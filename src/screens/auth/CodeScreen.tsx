import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { CODE_LENGTH, CODE_LIFE_MINUTES, normalizeCode } from '../../../contract/auth.rules';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { Form } from '../../components/Form';
import { Group } from '../../components/Group';
import { FailureNotice, News } from '../../components/Notice';
import { Footnote } from '../../components/Page';
import { Screen, Title } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import { space } from '../../components/theme';
import { useWords } from '../../components/useWords';
import { sentCodeChanged, signedIn } from '../../redux/auth/slice';
import { useAppSelector } from '../../redux/hooks';
import { toastShown } from '../../redux/toast/slice';
import { useWrite } from '../../redux/writes/useWrite';
import { faultsField, isRefusal } from '../../services/failure';
import { emailedCodeHint } from '../../services/keyboard';
import { shelves } from '../../services/shelves';
import type { SentCode } from '../../services/storage';
import type { ScreenProps } from '../../utils/routes';
import { useCodeRequest, useSecondsUntil } from './useCodeRequest';

function Resend({ email, resendAt }: SentCode) {
  const { t } = useWords();
  const dispatch = useDispatch();
  const { request, isBusy, failure, waitUntil } = useCodeRequest();
  const resend = async () => {
    if (await request(email)) dispatch(toastShown('signIn.newCodeSent'));
  };

  const seconds = useSecondsUntil(Math.max(resendAt, waitUntil));
  if (seconds > 0) return <Footnote>{t('signIn.resendIn', { seconds })}</Footnote>;
  return (
    <>
      <Button
        look="secondary"
        label={t('signIn.resend')}
        isBusy={isBusy}
        onPress={() => void resend()}
      />
      <FailureNotice failure={failure} />
    </>
  );
}

interface FormProps {
  sent: SentCode;
  staysSignedIn: boolean;
  onStay: (stays: boolean) => void;
}

function CodeForm({ sent, staysSignedIn, onStay }: FormProps) {
  const { email, length } = sent;
  const isLong = length > CODE_LENGTH;
  const longCode = useCodeRequest();
  const { t, failure: describe } = useWords();
  const dispatch = useDispatch();
  const locale = useAppSelector(state => state.session.locale);
  const { send, isBusy, failure, dismiss } = useWrite('POST /auth/verify');
  const [code, setCode] = useState('');
  const [isShort, setShort] = useState(false);

  const verify = async (digits: string) => {
    const answer = await send({ body: { email, code: digits, locale } });
    if (answer?.data && 'refreshToken' in answer.data)
      dispatch(signedIn({ ...answer.data, staysSignedIn }));
    else if (isRefusal(answer?.error, 'too_many_attempts')) await longCode.request(email);
  };
  const submit = (digits: string) => {
    if (digits.length === length) void verify(digits);
    else setShort(true);
  };
  // No maxLength: it would cut a pasted "012 345" before the space is taken out.
  const change = (text: string) => {
    const digits = normalizeCode(text).replace(/\D/g, '').slice(0, length);
    if (digits === code) return;
    setCode(digits);
    setShort(false);
    dismiss();
    if (digits.length === length) submit(digits);
  };
  const cause = longCode.failure ?? (longCode.isBusy ? undefined : failure);
  const isInvalid = isShort || faultsField(failure, 'code');

  return (
    <Form>
      <Title detail={t('signIn.codeSent', { email, minutes: CODE_LIFE_MINUTES })}>
        {t('signIn.codeTitle')}
      </Title>
      {isLong && (
        <News
          tone="muted"
          icon="shield"
          text={t('signIn.longCode')}
          hint={t('signIn.longCodeHint')}
        />
      )}
      {/* Above the field, since its last digit signs in. */}
      {shelves.areShortLived && (
        <Group>
          <SwitchRow
            title={t('signIn.stay')}
            detail={t('signIn.stayHint')}
            isOn={staysSignedIn}
            onChange={onStay}
          />
        </Group>
      )}
      <Field
        label={t('signIn.code', { length })}
        error={isInvalid ? t('signIn.codeInvalid', { length }) : cause && describe(cause)}
        value={code}
        onChangeText={change}
        onSubmitEditing={() => submit(code)}
        inputMode="numeric"
        autoComplete={emailedCodeHint()}
        autoFocus
        variant={isLong ? 'body' : 'title'}
        style={!isLong && styles.digits}
      />
      <Button
        label={t('signIn.submit')}
        onPress={() => submit(code)}
        isBusy={isBusy || longCode.isBusy}
      />
      <Resend {...sent} />
    </Form>
  );
}

export function CodeScreen({ navigation }: ScreenProps<'Code'>) {
  const dispatch = useDispatch();
  const sent = useAppSelector(state => state.session.sentCode);
  const [stays, setStays] = useState(false);
  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(sentCodeChanged(undefined))),
    [navigation, dispatch],
  );
  // A new code starts a new form.
  return (
    <Screen>
      {sent && <CodeForm key={sent.resendAt} sent={sent} staysSignedIn={stays} onStay={setStays} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ digits: { letterSpacing: space.s, textAlign: 'center' } });
