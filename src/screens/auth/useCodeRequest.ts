import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { CODE_LENGTH, CODE_LIFE_MINUTES, RESEND_SECONDS } from '../../../contract/auth.rules';
import { MINUTE_MS } from '../../../contract/calendar';
import { sentCodeChanged } from '../../redux/auth/slice';
import { useAppSelector } from '../../redux/hooks';
import { useWrite } from '../../redux/writes/useWrite';
import { isRefusal, refusalOf } from '../../services/failure';

/** The whole seconds until an instant, counting down. */
export function useSecondsUntil(instant: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const tick = () => setNow(Date.now());
    const timers = [setTimeout(tick), setInterval(tick, 250)];
    return () => timers.forEach(clearInterval);
  }, [instant]);
  return Math.max(0, Math.min(RESEND_SECONDS, Math.ceil((instant - now) / 1000)));
}

/** Asks for a sign-in code. The app goes on to the Code screen only when there is one to type. */
export function useCodeRequest() {
  const dispatch = useDispatch();
  const locale = useAppSelector(state => state.session.locale);
  const { send, isBusy, failure, dismiss } = useWrite('POST /auth/start');
  const [waitUntil, setWaitUntil] = useState(0);

  /** Resolves to whether a new code was mailed. */
  async function request(typed: string): Promise<boolean> {
    const answer = await send({ body: { email: typed, locale } });
    const tooSoon = refusalOf(answer?.error, 'resend_too_soon');
    if (!answer || (answer.error && !tooSoon)) return false;

    const resendAt = Date.now() + (tooSoon?.retryAfterSeconds ?? RESEND_SECONDS) * 1000;
    const expiresAt = resendAt - RESEND_SECONDS * 1000 + CODE_LIFE_MINUTES * MINUTE_MS;
    // The server may have read the address as another, and may have sent a long code.
    const { email = typed, codeLength: length = CODE_LENGTH } = answer.data ?? tooSoon ?? {};
    if (tooSoon && !tooSoon.codeIsLive) setWaitUntil(resendAt);
    else dispatch(sentCodeChanged({ email, length, resendAt, expiresAt }));
    return !tooSoon;
  }

  return {
    request,
    isBusy,
    failure: isRefusal(failure, 'resend_too_soon') ? undefined : failure,
    /** When a code can next be asked for, if the last one is spent and it is too soon. */
    waitUntil,
    dismiss() {
      dismiss();
      setWaitUntil(0);
    },
  };
}
