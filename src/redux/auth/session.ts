/** The life of a session: restore it or sign in, run its sagas, then leave nothing behind. */
import { put, take, type SagaGenerator } from 'typed-redux-saga';
import type { User } from '../../../contract/account';
import { togglesOf } from '../../../contract/notifications.rules';
import { nameFromEmail } from '../../../contract/people.rules';
import { keptSession } from '../../services/keptSession';
import { restoreIncomingLink, takeIncomingLink, type IncomingLink } from '../../services/links';
import { shelves } from '../../services/shelves';
import { forgetUser, load, remove, save, type KeptSession } from '../../services/storage';
import { adoptLanguage } from '../account/language';
import { api } from '../api';
import { contained, httpClient, launch, onEvery, wait, type Saga } from '../effects';
import { restoreAnswers } from '../reads/persist';
import { toastShown } from '../toast/slice';
import { sessionLeft } from './revoke';
import {
  deletionNewsChanged,
  sentCodeChanged,
  sessionEnded,
  signedIn,
  signedOut,
  userKnown,
} from './slice';

/** Where someone was when their session ran out. Only they are taken back there. */
interface Whereabouts {
  userId: string;
  link: IncomingLink;
}

/**
 * The iOS keychain outlives an uninstall and the app's other storage does not, so a session with
 * no mark there is an earlier installation's. The mark of 0.1.0 is its cache.
 */
async function isLeftOver(): Promise<boolean> {
  const mark = await load('ownsSession');
  if (mark !== null) return false;
  if ((await load('queriesV1')) === null) return true;
  if (await save('ownsSession', true)) void remove('queriesV1');
  return false;
}

const store = ({ tokens, user }: KeptSession, isShared: boolean) =>
  Promise.all([
    forgetUser(),
    remove('sentCode'),
    save('ownsSession', true),
    isShared && save('sharesSession', true),
    save('user', user),
    save('tokens', tokens),
  ]);

function* restoreSession(): SagaGenerator<User | undefined> {
  const kept = shelves.areShortLived && (yield* wait(load('keptSession')));
  if (kept && (yield* wait(load('tokens'))) === null) yield* wait(store(kept, true));

  const [tokens, user] = yield* wait(Promise.all([load('tokens'), load('user')]));
  const isStray = tokens && (user === null || (yield* wait(isLeftOver())));
  if (isStray) yield* put(sessionLeft(tokens));
  // A keychain that would not answer is not an empty one, so it is left as it is.
  if (isStray || tokens === null) void forgetUser();
  if (isStray || !tokens || !user) return undefined;

  (yield* httpClient()).beginSession(tokens);
  yield* contained(restoreAnswers);
  const {
    name = nameFromEmail(user.email),
    canRename = false,
    role = 'employee',
    status = 'active',
    emailAlerts = true,
    notifications = togglesOf([]),
  } = user;
  return { ...user, name, canRename, role, status, emailAlerts, notifications };
}

/** The user leaves the app to fetch the code, and the system may end it meanwhile. */
function* keepSentCode() {
  yield* onEvery(sentCodeChanged.match, function* ({ payload }) {
    yield* wait(payload ? save('sentCode', payload) : remove('sentCode'));
  });
  const sent = yield* wait(load('sentCode'));
  if (sent) yield* put(sentCodeChanged(sent.expiresAt > Date.now() ? sent : undefined));
}

function* signIn(earlier: Whereabouts | undefined): SagaGenerator<User> {
  const { user, deletionCancelled, staysSignedIn, ...tokens } = (yield* take(signedIn)).payload;
  const isKept = staysSignedIn && (yield* wait(save('keptSession', { tokens, user })));
  yield* wait(store({ tokens, user }, isKept));
  (yield* httpClient()).beginSession(tokens);
  yield* adoptLanguage(user.locale);
  yield* put(deletionNewsChanged(deletionCancelled ? 'cancelled' : undefined));
  if (earlier?.userId === user.id) restoreIncomingLink(earlier.link);
  return user;
}

function* runSession(user: User, sagas: Saga[]): SagaGenerator<Whereabouts | undefined> {
  yield* put(userKnown(user));
  const tasks = yield* launch(sagas);
  const { by, erasesAt } = (yield* take(sessionEnded)).payload;

  tasks.cancel();
  const tokens = (yield* httpClient()).endSession();
  if (tokens) void keptSession.drop(tokens);
  if (tokens && by === 'user') yield* put(sessionLeft(tokens));
  void forgetUser();
  yield* put(deletionNewsChanged(erasesAt ? { erasesAt } : undefined));

  const link = takeIncomingLink();
  if (by === 'user' || erasesAt) return undefined;
  yield* put(toastShown('error.unauthorized'));
  return { userId: user.id, link };
}

export function* runSessions(sagas: Saga[]) {
  let user = yield* contained(restoreSession);
  yield* launch([keepSentCode]);
  for (;;) {
    const current = user;
    const earlier = current && (yield* contained(() => runSession(current, sagas)));
    yield* put(signedOut());
    yield* put(api.util.resetApiState());
    user = yield* contained(() => signIn(earlier));
  }
}
