import websocket from '@fastify/websocket';
import { IncomingMessage } from 'node:http';
import { CLOSED_UNAUTHORIZED } from '../../contract/live.rules';
import type { App, Context } from '../context';
import { createHub, type Describe } from './hub';

const PATH = '/live';
const TOKEN_WAIT_MS = 5000;
const MAX_FRAME_BYTES = 4096;

/**
 * Once a server takes upgrades, Node drops the body of every request that offers one, and some HTTP
 * clients offer HTTP/2 with all of theirs. So only this path's offer counts.
 */
export class Request extends IncomingMessage {
  declare offersUpgrade: boolean | null;

  get upgrade() {
    return this.offersUpgrade === true && this.url?.split('?')[0] === PATH;
  }

  set upgrade(offered: boolean) {
    this.offersUpgrade = offered;
  }
}

/** The first message is the access token, which in the address would end up in logs. */
export function serveLive(app: App, context: Context, describe: Describe): void {
  void app.register(async scope => {
    const hub = createHub(context, describe);
    scope.addHook('onClose', () => hub.close());
    await scope.register(websocket, {
      options: { maxPayload: MAX_FRAME_BYTES },
      errorHandler: (_error, socket) => socket.terminate(),
      // A client that has gone quiet would hold up a polite close.
      preClose() {
        for (const socket of scope.websocketServer.clients) socket.terminate();
        return Promise.resolve();
      },
    });
    scope.get(PATH, { websocket: true, config: { access: 'open' } }, socket => {
      const waiting = setTimeout(() => socket.close(CLOSED_UNAUTHORIZED), TOKEN_WAIT_MS);
      socket.once('close', () => clearTimeout(waiting));
      socket.once('message', (token: Buffer) => {
        clearTimeout(waiting);
        void hub.join(socket, token.toString());
      });
    });
  });
}
