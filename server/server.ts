import { buildApp } from './app';
import type { App, Context } from './context';
import { openDatabase, type Storage } from './db/open';
import { CommandError, describeFailure, loggable } from './errors';
import { UPGRADES, WORKERS } from './features';
import { createJobs } from './jobs/queue';
import { deriveKeys } from './keys';
import type { Transport } from './mail/mail';
import { createMailer } from './mail/mailer';
import { createMetrics } from './metrics';
import { noticeRestore } from './restore/restore';
import { upgradeData } from './upgrade/upgrade';

/** At a stop, a request has this long to finish. A client may have sent half of one, and gone quiet. */
const DRAIN_MS = 8000;

export interface ServerOptions extends Pick<
  Context,
  'operatorToken' | 'allowLoopbackLinks' | 'fcm' | 'razorpay' | 'help' | 'upcItemDbUrl'
> {
  host: string;
  port: number;
  /** By default, the address that it listens on. */
  publicUrl?: string;
  trustProxy: string[];
  storage: Storage;
  secret: string;
  mail: Transport;
  addRoutes?: (app: App, context: Context) => void;
}

export interface RunningServer {
  url: string;
  context: Context;
  close: () => Promise<void>;
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { host, port, trustProxy, storage, secret, mail, addRoutes, ...rest } = options;
  const keys = deriveKeys(secret);
  const database = await openDatabase(storage, keys);
  const jobs = createJobs(database);
  const metrics = createMetrics();
  let url = '';
  const context: Context = {
    ...rest,
    database,
    keys,
    jobs,
    metrics,
    mailer: createMailer(mail, metrics),
    publicUrl: () => options.publicUrl ?? url,
    warn: message => app.log.warn(message),
    report: (what, error) => app.log.error({ cause: loggable(error) }, what),
  };
  const app = await buildApp(context, trustProxy);
  addRoutes?.(app, context);

  await upgradeData(context, UPGRADES);
  await noticeRestore(context);
  const workers = WORKERS.map(worker => worker(context));
  await jobs.open(workers, context.report);

  const close = async () => {
    const cut = setTimeout(() => app.server.closeAllConnections(), DRAIN_MS);
    await Promise.all([app.close(), jobs.stop()]);
    clearTimeout(cut);
    context.mailer.close?.();
    await database.close();
  };

  try {
    url = await app.listen({ host, port });
  } catch (error) {
    await close();
    throw new CommandError(
      `Cannot listen on ${host}:${port} (${describeFailure(error)}). Set PORT to a free port.`,
    );
  }
  await jobs.work(workers, context.report);
  return { url, context, close };
}
