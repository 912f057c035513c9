import { useEffect } from 'react';
import { announce } from '../services/accessibility';

/** Has a screen reader say the message when it appears, and again whenever `occasion` changes. */
export function useAnnouncement(message: string | undefined, occasion?: unknown): void {
  useEffect(() => {
    if (message) announce(message);
  }, [message, occasion]);
}
