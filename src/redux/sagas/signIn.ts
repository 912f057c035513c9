import { call, fork, put, take, takeLeading, type SagaGenerator } from 'typed-redux-saga';
import type { Credentials } from '../../../contract/schemas';
import { isRefusal } from '../../services/failure';
import { api } from '../api';
import { codeEntered, codeRequested } from '../intents';
import { codeSent } from '../slices/session';
import { toastShown } from '../slices/toast';
import { writeDismissed } from '../slices/writes';
import { selectState } from './effects';
import { send, write } from './write';

function* requestCode({ payload: { email, isResend } }: ReturnType<typeof codeRequested>) {
  const { locale } = (yield* selectState()).session;
  const name = isResend ? 'resend' : 'code';
  const { error } = yield* write(name, send(api.endpoints.requestCode.initiate({ email, locale })));

  // Too soon means that a code is already in the mailbox, so the user can go on and type it.
  if (error && (isResend || !isRefusal(error, 'resend_too_soon'))) return;
  yield* put(writeDismissed(name));
  yield* put(codeSent({ email, at: Date.now() }));
  if (isResend) yield* put(toastShown('toast.codeSent'));
}

function* verifyCodes(): SagaGenerator<Credentials> {
  for (;;) {
    const { payload } = yield* take(codeEntered);
    const { locale } = (yield* selectState()).session;
    const { data } = yield* write(
      'verify',
      send(api.endpoints.verifyCode.initiate({ ...payload, locale })),
    );
    if (data) return data;
  }
}

/** Runs until the user is signed in. */
export function* signIn(): SagaGenerator<Credentials> {
  const requests = yield* fork(function* () {
    yield* takeLeading(codeRequested, requestCode);
  });
  const credentials = yield* call(verifyCodes);
  requests.cancel();
  return credentials;
}
