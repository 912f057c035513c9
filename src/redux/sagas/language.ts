import { put } from 'typed-redux-saga';
import { deviceLanguages } from '../../services/deviceLanguage';
import { showLanguage } from '../../services/i18n';
import { load, save } from '../../services/storage';
import { bestLocale } from '../../utils/locale';
import { api } from '../api';
import { languageFound, userKnown, type languageChosen } from '../slices/session';
import { selectState, wait } from './effects';
import { send } from './write';

export function* restoreLanguage() {
  const locale = (yield* wait(load('language'))) ?? bestLocale(deviceLanguages());
  yield* put(languageFound(locale));
  yield* wait(showLanguage(locale));
}

export function* applyChosenLanguage({ payload: locale }: ReturnType<typeof languageChosen>) {
  void save('language', locale);
  yield* wait(showLanguage(locale));
}

/** A language applies at once, offline too. The account catches up whenever it can. */
export function* syncLanguage() {
  for (;;) {
    const { session, sync } = yield* selectState();
    if (!sync.isOnline || session.user?.locale === session.locale) return;
    const { data: user } = yield* send(
      api.endpoints.updateUser.initiate({ locale: session.locale }),
    );
    if (!user) return;
    void save('user', user);
    yield* put(userKnown(user));
  }
}
