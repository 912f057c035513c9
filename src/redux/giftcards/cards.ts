import { isAnyOf } from '@reduxjs/toolkit';
import { put, take } from 'typed-redux-saga';
import { createCardVault } from '../../services/cardVault';
import { onEvery, selectState, start, wait } from '../effects';
import { resumed } from '../sync/slice';
import { orders } from './endpoints';
import { cardIssued, cardsListed, cardsRestored } from './slice';

/** All of the user's cards are on the device, whether or not a screen has shown them. */
export function* keepCards() {
  const vault = createCardVault();
  try {
    yield* onEvery(orders.isRead, function* ({ payload }) {
      yield* put(cardsListed(payload.items));
    });
    yield* onEvery(isAnyOf(cardsListed, cardIssued), function* () {
      yield* wait(vault.keep((yield* selectState()).wallet.cards ?? []));
    });

    const cards = yield* wait(vault.open());
    if (cards) yield* put(cardsRestored(cards));
    for (;;) {
      if ((yield* selectState()).sync.isOnline) yield* start(orders.refresh());
      yield* take(resumed);
    }
  } finally {
    vault.close();
  }
}
