import type { Offer } from '../../../contract/offers';
import { useIsOnline } from '../../redux/hooks';
import type { Query } from '../../redux/reads/define';
import { useStep } from '../../redux/writes/useStep';
import { isGone } from '../../services/failure';

/** After this long at a till, the saved offer is better than none. */
const PATIENCE_MS = 2500;

export type LiveOffer = ReturnType<typeof useLiveOffer>;

/** An offer may be withdrawn while it is on screen, so the server is asked before its code is used. */
export function useLiveOffer({ data: saved, refetch }: Query<Offer>) {
  const isOnline = useIsOnline();
  const { isBusy, run } = useStep();

  async function check(): Promise<Offer | undefined> {
    if (!isOnline) return saved;
    const answer = await new Promise<Awaited<ReturnType<typeof refetch>> | undefined>(resolve => {
      const timer = setTimeout(() => resolve(undefined), PATIENCE_MS);
      void refetch()
        .then(resolve)
        .finally(() => clearTimeout(timer));
    });
    return isGone(answer?.error) || answer?.data?.expired ? undefined : (answer?.data ?? saved);
  }

  return {
    isBusy,
    ifLive(take: (offer: Offer) => unknown): void {
      void run(check).then(offer => offer && take(offer));
    },
  };
}
