import { nanoid } from '@reduxjs/toolkit';
import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import type { Input, Reply } from '../../../contract/routes';
import { isVerdict, type Failure, type Result } from '../../services/failure';
import { writeRequested, type WriteRoute } from './saga';
import { useStep } from './useStep';

/**
 * A write to one route. It is blocked offline, and afterwards the screen's reads are asked again.
 * The same input sent again after a lost reply carries the same key, so it happens once.
 */
export function useWrite<Name extends WriteRoute>(route: Name) {
  const dispatch = useDispatch();
  const { isBusy, run } = useStep();
  const [failure, setFailure] = useState<Failure>();
  const unsettled = useRef<{ text: string; key: string }>(undefined);

  async function attempt(input: Input<Name>, ownKey?: string): Promise<Result<Reply<Name>>> {
    const text = JSON.stringify(input);
    const key = ownKey ?? (unsettled.current?.text === text ? unsettled.current.key : nanoid(32));
    setFailure(undefined);
    const result = await new Promise<Result<unknown>>(answer =>
      dispatch(writeRequested({ route, input, idempotencyKey: key, answer })),
    );
    unsettled.current = result.error && !isVerdict(result.error) ? { text, key } : undefined;
    setFailure(result.error);
    return result as Result<Reply<Name>>;
  }

  return {
    /**
     * Resolves to nothing for a second tap, and when the user has left the screen meanwhile. A
     * draft brings its own key, which outlives the screen, and is told of its success whoever is watching.
     */
    send: (input: Input<Name>, draft?: { key: string; onSent: () => void }) =>
      run(async () => {
        const result = await attempt(input, draft?.key);
        if (result.data) draft?.onSent();
        return result;
      }),
    isBusy,
    failure,
    dismiss: () => setFailure(undefined),
  };
}
