import { isAnyOf } from '@reduxjs/toolkit';
import { put, take } from 'typed-redux-saga';
import { createCardVault } from '../../services/cardVault';
import { onEvery, selectState, start, wait } from '../effects';
import { pushArrived } from '../notifications/slice';
import { resumed } from '../sync/slice';
import { ALL_ORDERS, orders } from './endpoints';
import { ordersRead, ordersRestored, ordersWanted, redemptionSettled } from './slice';

const isOccasion = isAnyOf(
  resumed,
  ordersWanted,
  (action: unknown): action is never => pushArrived.match(action) && action.payload !== undefined,
);

/** All of the user's orders are on the device, whether or not a screen has shown them. */
export function* keepCards() {
  const vault = createCardVault();
  try {
    yield* onEvery(orders.isRead, function* ({ payload }) {
      yield* put(ordersRead(payload.items));
    });
    yield* onEvery(isAnyOf(ordersRead, redemptionSettled), function* () {
      yield* wait(vault.keep((yield* selectState()).wallet.orders ?? []));
    });

    const saved = yield* wait(vault.open());
    if (saved) yield* put(ordersRestored(saved));
    for (;;) {
      if ((yield* selectState()).sync.isOnline) yield* start(orders.refresh(ALL_ORDERS));
      yield* take(isOccasion);
    }
  } finally {
    vault.close();
  }
}
