import type { Visit } from '../../contract/cashback';
import { claimFault } from '../../contract/cashback.rules';

const BY_TIME = { too_early: 'waiting', too_late: 'closed', none: 'claimable' } as const;

/** Where a click stands. A refused claim says so until an order tracks or another claim is made. */
export function visitState({ claim, tracked, createdAt }: Visit, now: number) {
  if (claim && claim.status !== 'tracked' && !(tracked && claim.status === 'rejected'))
    return claim.status;
  return tracked || claim ? 'tracked' : BY_TIME[claimFault(Date.parse(createdAt), now) ?? 'none'];
}

export const canClaim = ({ claim, createdAt }: Visit, now: number) =>
  claim?.status !== 'open' && !claimFault(Date.parse(createdAt), now);
