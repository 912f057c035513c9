import { onTestFinished } from 'vitest';
import { clientOf } from '../../testing/client';
import { serve, serveEnv } from '../../testing/command';
import { startMailbox } from '../../testing/mailbox';
import { newStorage } from '../../testing/storage';

/** A database and a mailbox for one test, and a way to start real `perks serve` processes on them. */
export async function deployment() {
  const mailbox = await startMailbox();
  const storage = await newStorage();
  const env = serveEnv(storage, mailbox.url);
  const servers = [];
  onTestFinished(async () => {
    await Promise.all(servers.map(server => server.stop('SIGKILL')));
    await mailbox.stop();
    await storage.remove();
  });

  async function launch(overrides) {
    const server = await serve({ ...env, ...overrides });
    servers.push(server);
    return { ...server, ...clientOf(server, mailbox) };
  }
  return { mailbox, storage, env, launch };
}
