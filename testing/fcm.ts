import fs from 'node:fs';
import { join } from 'node:path';
import { startFcm } from '../server/demo/standIns/fcm';
import { scratchFolder } from './storage';

/** The stand-in for FCM, with what it was sent and the settings that point a server at it. */
export async function fcmStandIn() {
  const messages = [];
  const fcm = await startFcm(message => messages.push(message));
  const keyFile = join(scratchFolder(), 'key.json');
  fs.writeFileSync(keyFile, JSON.stringify(fcm.account));
  return {
    ...fcm,
    env: { FCM_SERVICE_ACCOUNT: keyFile, FCM_URL: fcm.url },
    messages,
    to: token => messages.filter(message => message.token === token),
  };
}
