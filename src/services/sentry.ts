import { addBreadcrumb, captureException, init } from '@sentry/react-native';
import type { Reporter, ReporterOptions } from './reportTypes';
import { SAFE_OPTIONS } from './scrub';

export function startSentry(options: ReporterOptions): Promise<Reporter> {
  // The native layer would send reports of its own, which no filter here sees, and keep them on disk.
  init({ ...options, ...SAFE_OPTIONS, enableNative: false, enableAutoSessionTracking: false });
  return Promise.resolve({ addBreadcrumb, captureException });
}
