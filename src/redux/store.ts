import { configureStore } from '@reduxjs/toolkit';
import createSagaMiddleware from 'redux-saga';
import { createHttpClient } from '../services/http';
import { save } from '../services/storage';
import { api } from './api';
import { rootSaga } from './sagas/root';
import { sessionRefused } from './sagas/session';
import { reducer } from './state';

export function createStore() {
  const sagas = createSagaMiddleware();
  const http = createHttpClient({
    onRefreshed: tokens => save('tokens', tokens),
    onRefused: () => void store.dispatch(sessionRefused()),
  });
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
    const task = sagas.run(rootSaga, http);
    return () => {
      task.cancel();
      http.endSession({ tellServer: false });
      store.dispatch(api.util.resetApiState());
    };
  };
  return { store, start };
}
