import { NO_PUSH, type PushService } from './pushTypes';

export const pushService = (): PushService => NO_PUSH;
