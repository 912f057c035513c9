/** The language is the account's. One that is chosen applies at once, offline too, and is sent when it can be. */
import { isAnyOf, type Action } from '@reduxjs/toolkit';
import { buffers } from 'redux-saga';
import { actionChannel, put, take } from 'typed-redux-saga';
import { bestLocale } from '../../../contract/locale';
import type { Locale } from '../../../contract/rules';
import { deviceLanguages } from '../../services/deviceLanguage';
import { showLanguage } from '../../services/i18n';
import { load, save } from '../../services/storage';
import { accountChanged, languageChosen, languageFound, userKnown } from '../auth/slice';
import { contained, onEvery, selectState, send, wait } from '../effects';
import { cacheDistrusted } from '../reads/persist';
import { resumed, wentStale } from '../sync/slice';

export function* applyLanguages() {
  yield* onEvery(isAnyOf(languageChosen, languageFound), function* (action) {
    if (languageChosen.match(action)) void save('language', action.payload);
    yield* wait(showLanguage(action.payload));
  });
}

/** A saved language that the saved account lacks is a choice that was never sent. */
export function* restoreLanguage() {
  const [chosen, user] = yield* wait(Promise.all([load('language'), load('user')]));
  if (chosen && user && chosen !== user.locale) yield* put(languageChosen(chosen));
  else yield* put(languageFound(chosen ?? user?.locale ?? bestLocale(deviceLanguages())));
}

export function* adoptLanguage(locale: Locale) {
  const { session } = yield* selectState();
  if (locale !== session.locale) void save('language', locale);
  if (locale !== session.locale || session.isLocaleUnsent) yield* put(languageFound(locale));
}

function* exchangeAccount() {
  const { session: before, sync } = yield* selectState();
  if (!sync.isOnline) return;
  const { data: user } = yield* before.isLocaleUnsent
    ? send('PATCH /me', { body: { locale: before.locale } })
    : send('GET /me', {});
  if (!user) return;
  // The server words the inbox.
  if (before.isLocaleUnsent) yield* put(wentStale());

  const { session } = yield* selectState();
  if (session.locale === before.locale) yield* adoptLanguage(user.locale);
  if (JSON.stringify(user) === JSON.stringify(session.user)) return;
  void save('user', user);
  yield* put(userKnown(user));
  // A leaver's phone keeps none of the company's offers.
  if (user.status !== session.user?.status) yield* put(cacheDistrusted());
}

/** Rereads the account on each return. Its requests go one at a time, so no old reply undoes a choice. */
export function* followAccount() {
  const occasions = yield* actionChannel(
    isAnyOf(resumed, languageChosen, accountChanged),
    buffers.sliding<Action>(1),
  );
  try {
    for (;;) {
      yield* contained(exchangeAccount);
      yield* take(occasions);
    }
  } finally {
    occasions.close();
  }
}
