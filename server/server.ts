import { buildApp } from './app';
import type { App, Context } from './context';
import { openDatabase, type Storage } from './db/open';
import { CommandError, describeFailure, loggable } from './errors';
import { UPGRADES, WORKERS } from './features';
import { createJobs } from './jobs/queue';
import { deriveKeys } from './keys';
import { noticeRestore } from './restore/restore';
import { upgradeData } from './upgrade/upgrade';

/** At a stop, a request has this long to finish. A client may have sent half of one, and gone quiet. */
const DRAIN_MS = 8000;

export interface ServerOptions extends Omit<
  Context,
  'database' | 'keys' | 'jobs' | 'warn' | 'report'
> {
  host: string;
  port: number;
  trustProxy: string[];
  storage: Storage;
  secret: string;
  addRoutes?: (app: App, context: Context) => void;
}

export interface RunningServer {
  url: string;
  context: Context;
  close: () => Promise<void>;
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { host, port, trustProxy, storage, secret, addRoutes, ...rest } = options;
  const keys = deriveKeys(secret);
  const database = await openDatabase(storage, keys);
  const jobs = createJobs(database);
  const context: Context = {
    ...rest,
    database,
    keys,
    jobs,
    warn: message => app.log.warn(message),
    report: (what, error) => app.log.error({ cause: loggable(error) }, what),
  };
  const app = await buildApp(context, trustProxy);
  addRoutes?.(app, context);

  await upgradeData(context, UPGRADES);
  await noticeRestore(context);
  await jobs.start(
    WORKERS.map(worker => worker(context)),
    context.report,
  );

  const close = async () => {
    const cut = setTimeout(() => app.server.closeAllConnections(), DRAIN_MS);
    await Promise.all([app.close(), jobs.stop()]);
    clearTimeout(cut);
    context.mailer.close?.();
    await database.close();
  };

  try {
    return { url: await app.listen({ host, port }), context, close };
  } catch (error) {
    await close();
    throw new CommandError(
      `Cannot listen on ${host}:${port} (${describeFailure(error)}). Set PORT to a free port.`,
    );
  }
}
