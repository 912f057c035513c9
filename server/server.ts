import { HOUR_MS } from '../contract/calendar';
import { buildApp } from './app';
import type { App, Context } from './context';
import { openDatabase, type Storage } from './db/open';
import { CommandError, describeFailure, loggable } from './errors';
import { WORKERS } from './features';
import { keepHouse } from './housekeeping';
import { createJobs } from './jobs/queue';
import { deriveKeys } from './keys';

export interface ServerOptions extends Omit<Context, 'database' | 'keys' | 'jobs'> {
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
  const context = { ...rest, database, keys, jobs };
  const app = await buildApp(context, trustProxy);
  addRoutes?.(app, context);

  const report = (what: string, error: unknown) => app.log.error({ cause: loggable(error) }, what);
  await jobs.start(
    WORKERS.map(worker => worker(context)),
    report,
  );

  const tidy = () =>
    keepHouse(database).catch((error: unknown) => report('housekeeping failed', error));
  await tidy();
  const hourly = setInterval(() => void tidy(), HOUR_MS);
  const close = async () => {
    clearInterval(hourly);
    await app.close();
    await jobs.stop();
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
