import { DAY_MS, HOUR_MS, istDay, startOfDay } from '../../contract/calendar';
import type { Context } from '../context';
import { Later, type Worker } from '../jobs/queue';
import { findDeliverable } from './deliverable';
import { dropToken, findToken } from './devices';
import { pushJob } from './jobs';
import { titleOf, wordingOf } from './wording';

const MORNING_MS = 8 * HOUR_MS;
const NIGHT_MS = 21 * HOUR_MS;
/** After this the inbox is news enough, so no outage leaves more than a day of pushes waiting. */
const STALE_AFTER_MS = DAY_MS;

/** Zero by day, in India. */
function msUntilMorning(now: number): number {
  const time = now - startOfDay(istDay(now)).getTime();
  return time >= MORNING_MS && time < NIGHT_MS ? 0 : (MORNING_MS - time + DAY_MS) % DAY_MS;
}

export function sendPushes({ database: { db }, fcm, metrics }: Context): Worker {
  const [deliverable, tokenOf] = [findDeliverable(db), findToken(db)];

  return pushJob.worker(async ({ notificationId, sessionId }) => {
    if (!fcm) return;
    const [found, token] = await Promise.all([deliverable(notificationId), tokenOf(sessionId)]);
    if (!found || !token || found.readAt) return;
    if (Date.now() - found.createdAt.getTime() > STALE_AFTER_MS) return metrics.countPush('stale');
    const nightMs = wordingOf(found.wording).canWait ? msUntilMorning(Date.now()) : 0;
    if (nightMs > 0) throw new Later(nightMs);

    const { id, type, targetRoute, locale } = found;
    const data = { id: String(id), type, targetRoute };
    const answer = await fcm
      .send({ token, title: titleOf(found, locale), data })
      .catch((error: unknown) => {
        metrics.countPush('failed');
        throw error;
      });
    metrics.countPush(answer.outcome);
    if (answer.outcome === 'unregistered') await dropToken(db, token);
    if (answer.outcome === 'throttled') throw new Later(answer.waitMs);
  });
}
