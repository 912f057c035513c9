/** What one server process counts, in Prometheus's format. */
import { collectDefaultMetrics, Counter, Histogram, Registry } from 'prom-client';

const PUSH_OUTCOMES = ['sent', 'unregistered', 'refused', 'throttled', 'failed', 'stale'] as const;
const MAIL_OUTCOMES = ['sent', 'failed'] as const;

export type Metrics = ReturnType<typeof createMetrics>;

export function createMetrics() {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry, eventLoopMonitoringPrecision: 100 });

  /** Each outcome starts at zero, so that its first occurrence shows as a rise. */
  function outcomes<Outcome extends string>(name: string, help: string, all: readonly Outcome[]) {
    const counter = new Counter({ name, help, labelNames: ['outcome'], registers });
    for (const outcome of all) counter.inc({ outcome }, 0);
    return (outcome: Outcome) => counter.inc({ outcome });
  }

  return {
    registry,
    countPush: outcomes('perks_pushes_total', 'Tries to push, by outcome', PUSH_OUTCOMES),
    countMail: outcomes('perks_mails_total', 'Tries to mail, by outcome', MAIL_OUTCOMES),
    requests: new Histogram({
      name: 'perks_request_seconds',
      help: 'The time to answer a request',
      labelNames: ['route', 'status'],
      buckets: [0.002, 0.01, 0.05, 0.2, 1, 5],
      registers,
    }),
  };
}
