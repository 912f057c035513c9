/** Two servers on one PostgreSQL, with stand-ins that can be made to fail. */
import { setTimeout as sleep } from 'node:timers/promises';
import { clientOf } from '../testing/client';
import { serve, serveEnv } from '../testing/command';
import { fcmStandIn } from '../testing/fcm';
import { startMailbox } from '../testing/mailbox';
import { razorpayStandIn } from '../testing/razorpay';
import { postgresStorage, queryOnce } from '../testing/storage';
import { below, pick } from './random';

const hang = () => new Promise(() => undefined);

export async function startSite() {
  const [mailbox, razorpay, fcm] = [
    await startMailbox(),
    await razorpayStandIn(),
    await fcmStandIn(),
  ];
  const storage = await postgresStorage(process.env.TEST_DATABASE_URL);
  const launch = async () => {
    const server = await serve({ ...serveEnv(storage, mailbox.url), ...razorpay.env, ...fcm.env });
    return { ...server, ...clientOf(server, mailbox) };
  };
  const servers = [await launch(), await launch()];
  const counts = { kills: 0, lostReplies: 0, outsideFaults: 0 };

  /** A stand-in may refuse or hang before it acts, or act and never say so. */
  function breakOutside(isBroken) {
    const sometimes = fault =>
      isBroken
        ? (_, reply) => (below(8) === 0 ? (counts.outsideFaults++, fault(reply)) : undefined)
        : undefined;
    for (const { faults } of [razorpay, fcm]) {
      faults.before = sometimes(reply => (below(2) ? hang() : reply.code(503).send('Down')));
      faults.after = sometimes(hang);
    }
    Object.assign(mailbox.relay, {
      refusal: isBroken && below(4) === 0 ? '5.7.1 Not now' : undefined,
      delayMs: isBroken ? below(3000) : 0,
    });
  }

  return {
    ...{ servers, mailbox, razorpay, fcm, counts, breakOutside },
    query: text => queryOnce(storage.databaseUrl, text),

    /** Each server is killed again and again, a moment after it has started. */
    kill: times =>
      Promise.all(
        servers.map(async (_, at) => {
          while (counts.kills < times) {
            counts.kills++;
            await sleep(100 + below(900));
            await servers[at].stop('SIGKILL');
            breakOutside(true);
            servers[at] = await launch();
          }
        }),
      ),

    /** Asks again, as the app does, until some server gives a verdict. */
    async insist(ask) {
      for (;;) {
        const answer = await ask(pick(servers)).catch(
          ({ cause }) => void (cause?.code !== 'ECONNREFUSED' && counts.lostReplies++),
        );
        if (answer?.status === 500)
          throw new Error(`A 500: ${servers.map(server => server.output()).join('')}`);
        if (answer && answer.status < 500 && answer.status !== 429) return answer;
        await sleep(40);
      }
    },

    async close() {
      await Promise.all([
        ...servers.map(server => server.stop('SIGKILL')),
        mailbox.stop(),
        razorpay.close(),
        fcm.close(),
      ]);
      await storage.remove();
    },
  };
}
