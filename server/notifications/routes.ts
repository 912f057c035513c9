import { notificationRoutes } from '../../contract/notifications';
import type { App, Context } from '../context';
import { addRoutes } from '../http/routes';
import { asReply } from '../http/sharedItems';
import { serveAlertsOff } from './alertsOff';
import { registerDevice } from './devices';
import { createInbox } from './inbox';

export function serveNotifications(app: App, context: Context): void {
  const { database } = context;
  const inbox = createInbox(database.db);

  addRoutes(app, notificationRoutes, {
    'GET /notifications': async ({ caller, query }, reply) =>
      asReply(reply, await inbox.pageJson(caller.userId, query)),
    'GET /notifications/unread': ({ caller }) => inbox.countUnread(caller.userId),
    'POST /notifications/read': ({ caller, body }) => inbox.markRead(caller.userId, body ?? {}),
    async 'POST /devices'({ caller: { sessionId }, body }) {
      await registerDevice(database, { sessionId, ...body });
      return { ok: true };
    },
  });
  serveAlertsOff(app, context);
}
