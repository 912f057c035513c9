import { configureStore } from '@reduxjs/toolkit';
import createSagaMiddleware from 'redux-saga';
import { createHttpClient } from '../services/http';
import { keptSession } from '../services/keptSession';
import { save } from '../services/storage';
import { api } from './api';
import { accountChanged, sessionEnded } from './auth/slice';
import { rootSaga } from './root';
import { reducer } from './state';

export function createStore() {
  const http = createHttpClient({
    findNewer: keptSession.tokensOf,
    onRefreshed: tokens => Promise.all([save('tokens', tokens), keptSession.update(tokens)]),
    onRefused: ({ erasesAt }) => void store.dispatch(sessionEnded({ by: 'server', erasesAt })),
    onAccountChanged: () => void store.dispatch(accountChanged()),
  });
  const sagas = createSagaMiddleware({ context: { http } });
  const store = configureStore({
    reducer,
    devTools: false, // Actions carry tokens and gift card codes.
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: http },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware, sagas),
  });

  /** Runs the app's sagas, and returns a function that stops them. */
  const start = (): (() => void) => {
    const task = sagas.run(rootSaga);
    return () => {
      task.cancel();
      http.endSession();
      store.dispatch(api.util.resetApiState());
    };
  };
  return { store, start };
}
