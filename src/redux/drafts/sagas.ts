import { isAnyOf, nanoid } from '@reduxjs/toolkit';
import { put } from 'typed-redux-saga';
import { HOUR_MS } from '../../../contract/calendar';
import { UNUSED_PHOTO_HOURS } from '../../../contract/photos.rules';
import type { Failure } from '../../services/failure';
import { load, save } from '../../services/storage';
import { launch, onEach, onEvery, onThrottled, selectState, send, wait } from '../effects';
import { resumed } from '../sync/slice';
import { draftChanged, draftsRestored, uploadEnded, uploadMoved, uploadRequested } from './slice';

const SAVE_EVERY_MS = 300;

export function* keepDrafts() {
  const saved = yield* wait(load('drafts'));
  if (saved) {
    // An older upload may have been cleared away, and is sent again.
    const since = Date.now() - (UNUSED_PHOTO_HOURS - 1) * HOUR_MS;
    const uploaded = Object.fromEntries(
      Object.entries(saved.uploaded).filter(([, { at }]) => at > since),
    );
    yield* put(draftsRestored({ ...saved, uploaded }));
  }
  yield* onThrottled(SAVE_EVERY_MS)(isAnyOf(draftChanged, uploadEnded), function* () {
    const { texts, uploaded } = (yield* selectState()).drafts;
    void save('drafts', { texts, uploaded });
  });
}

function* upload(uri: string) {
  const { drafts, sync } = yield* selectState();
  if (drafts.sending[uri] && 'share' in drafts.sending[uri]) return undefined;
  const fail = (failure: Failure | 'lost') => put(uploadMoved({ uri, sending: { failure } }));
  if (!sync.isOnline) return yield* fail({ kind: 'offline' });
  yield* put(uploadMoved({ uri, sending: { share: 0 } }));
  const reading = fetch(uri).then(response => response.blob());
  const file = yield* wait(reading.catch(() => undefined));
  if (!file?.size) return yield* fail('lost');

  let onProgress: (share: number) => void = () => undefined;
  const listen = (emit: typeof onProgress) => {
    onProgress = emit;
    return () => undefined;
  };
  const progress = yield* launch([
    () => onEach(listen, share => put(uploadMoved({ uri, sending: { share } }))),
  ]);
  // An upload whose reply was lost is cleared away, so a second try needs no key of the first's.
  const options = { idempotencyKey: nanoid(32), onProgress: (share: number) => onProgress(share) };
  const { data, error } = yield* send('POST /photos', { file }, options);
  progress.cancel();
  return yield* data ? put(uploadEnded({ uri, photo: { ...data, at: Date.now() } })) : fail(error);
}

export function* sendUploads() {
  yield* onEvery(uploadRequested.match, ({ payload }) => upload(payload));
  yield* onEvery(resumed.match, function* () {
    for (const [uri, sending] of Object.entries((yield* selectState()).drafts.sending)) {
      const failure = sending && 'failure' in sending ? sending.failure : 'lost';
      if (failure !== 'lost' && failure.kind !== 'refused') yield* put(uploadRequested(uri));
    }
  });
}
