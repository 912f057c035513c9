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

  async function attempt(input: Input<Name>): Promise<Result<Reply<Name>>> {
    const text = JSON.stringify(input);
    const key = unsettled.current?.text === text ? unsettled.current.key : nanoid(32);
    setFailure(undefined);
    const result = await new Promise<Result<unknown>>(answer =>
      dispatch(writeRequested({ route, input, idempotencyKey: key, answer })),
    );
    unsettled.current = result.error && !isVerdict(result.error) ? { text, key } : undefined;
    setFailure(result.error);
    return result as Result<Reply<Name>>;
  }

  return {
    /** Resolves to nothing for a second tap, and when the user has left the screen meanwhile. */
    send: (input: Input<Name>) => run(() => attempt(input)),
    isBusy,
    failure,
    dismiss: () => setFailure(undefined),
  };
}
