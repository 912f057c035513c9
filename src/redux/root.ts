import { applyLanguages, followAccount, restoreLanguage } from './account/language';
import { followOtherTabs } from './auth/otherTabs';
import { revokeLeftSessions } from './auth/revoke';
import { runSessions } from './auth/session';
import { followLive } from './chat/live';
import { keepOutbox, markThreadsRead, sendMessages } from './chat/outbox';
import { serveDevice } from './device/saga';
import { keepDrafts, sendUploads } from './drafts/sagas';
import { contained, launch } from './effects';
import { sendLikes } from './feed/sendLikes';
import { keepCards } from './giftcards/cards';
import { runCheckout } from './giftcards/checkout';
import { runPayments } from './giftcards/payment';
import { followLocation } from './location/saga';
import { followPushes, markOpenedAsRead, registerDevice } from './notifications/sagas';
import { keepAnswers } from './reads/persist';
import { keepInSync } from './sync/saga';
import { serveWrites } from './writes/saga';

/** These run as long as the app does. */
const APP_SAGAS = [
  keepInSync,
  serveWrites,
  serveDevice,
  applyLanguages,
  revokeLeftSessions,
  followPushes,
];

/** These start with each session, and are cancelled when it ends. */
const SESSION_SAGAS = [
  keepAnswers,
  followAccount,
  keepCards,
  runCheckout,
  runPayments,
  keepDrafts,
  sendUploads,
  sendLikes,
  followLive,
  keepOutbox,
  sendMessages,
  markThreadsRead,
  followLocation,
  registerDevice,
  markOpenedAsRead,
  followOtherTabs,
];

export function* rootSaga() {
  yield* launch(APP_SAGAS);
  yield* contained(restoreLanguage);
  yield* runSessions(SESSION_SAGAS);
}
