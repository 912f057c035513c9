/** Where an error that nothing expected goes, with the steps that led to it. */
import { Platform } from 'react-native';
import type { Reporter } from './reportTypes';
import { startSentry } from './sentry';

/** The bundler writes these in. See appSettings.js. */
declare const __SENTRY_DSN__: string;
declare const __RELEASE__: string;

let reporter: Promise<Reporter> | undefined;

function tell(use: (started: Reporter) => unknown): void {
  reporter?.then(use).catch(() => undefined);
}

export function startReports(): void {
  if (!__SENTRY_DSN__) return;
  const initialScope = { tags: { system: `${Platform.OS} ${Platform.Version}` } };
  reporter = startSentry({ dsn: __SENTRY_DSN__, release: __RELEASE__, initialScope });
  tell(() => undefined);
}

/** Its message may hold a code, so only development shows that. */
export function reportError(error: unknown): void {
  if (__DEV__) console.error(error);
  tell(({ captureException }) => captureException(error));
}

/** `name` is a screen's or a route's, as the source writes it, and never holds a parameter. */
export function noteStep(category: 'screen' | 'request', name: string): void {
  tell(({ addBreadcrumb }) => addBreadcrumb({ category, message: name }));
}
