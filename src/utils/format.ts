import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../contract/calendar';

export function age(ms: number): { unit: 'minutes' | 'hours' | 'days'; count: number } {
  if (ms >= DAY_MS) return { unit: 'days', count: Math.floor(ms / DAY_MS) };
  if (ms >= HOUR_MS) return { unit: 'hours', count: Math.floor(ms / HOUR_MS) };
  return { unit: 'minutes', count: Math.max(0, Math.floor(ms / MINUTE_MS)) };
}

/** The parts of a control, as a screen reader should say them. */
export const spoken = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(', ');
