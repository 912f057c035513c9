import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

/** Runs one step at a time for a screen. An outcome that comes after the user has left is dropped. */
export function useStep() {
  const navigation = useNavigation();
  const [isBusy, setBusy] = useState(false);
  const status = useRef({ isRunning: false, isMounted: false });
  useEffect(() => {
    const { current } = status;
    current.isMounted = true;
    return () => {
      current.isMounted = false;
    };
  }, []);

  async function run<Outcome>(step: () => Promise<Outcome>): Promise<Outcome | undefined> {
    const { current } = status;
    if (current.isRunning) return undefined;
    current.isRunning = true;
    setBusy(true);
    const outcome = await step().finally(() => {
      current.isRunning = false;
      setBusy(false);
    });
    return current.isMounted && navigation.isFocused() ? outcome : undefined;
  }
  return { isBusy, run };
}
