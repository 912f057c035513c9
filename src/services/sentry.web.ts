import type { Reporter, ReporterOptions } from './reportTypes';
import { SAFE_OPTIONS } from './scrub';

/** It is fetched only when reports are on, and the app does not wait for it. */
export async function startSentry(options: ReporterOptions): Promise<Reporter> {
  const { addBreadcrumb, captureException, globalHandlersIntegration, init } =
    await import('@sentry/browser');
  init({ ...options, ...SAFE_OPTIONS, defaultIntegrations: [globalHandlersIntegration()] });
  return { addBreadcrumb, captureException };
}
