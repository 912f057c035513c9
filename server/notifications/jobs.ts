import { DAY_S, defineJob } from '../jobs/queue';

/** It goes to whatever token the session has by then, and nowhere once that has none. */
export const pushJob = defineJob<{ notificationId: number; sessionId: string }>('push', {
  atOnce: 100,
  deleteAfterSeconds: DAY_S,
});

/** Two at once leave most of the relay's connections to sign-in codes. */
export const alertMailJob = defineJob<{ notificationId: number }>('alert-mail', { atOnce: 2 });
