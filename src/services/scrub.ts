/** What a crash report may hold. It is built from a list of safe parts, so nothing new can slip in. */
import type { BrowserOptions, ErrorEvent, Exception } from '@sentry/browser';

/** The kinds of breadcrumb that `report.ts` writes. Sentry's own quote addresses and logs. */
const OUR_CRUMBS = ['screen', 'request'];

const SCRIPT = /^[\w:/.@-]+\.(bundle|jsbundle|js|tsx?)$/;

/** An error's message may quote a code or what someone typed, so only its kind and place are kept. */
function placeOf({ type = '', value = '', stacktrace, mechanism }: Exception): Exception {
  return {
    type: /^[A-Za-z]*(Error|Exception|Rejection)$/.test(type) ? type : 'Error',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: {
      frames: stacktrace?.frames?.flatMap(({ filename = '', lineno, colno, in_app, ...frame }) =>
        // A line of the message can pass for a frame.
        SCRIPT.test(filename) && !value.includes(filename.replace(/.*\//, ''))
          ? { filename, function: frame.function, lineno, colno, in_app }
          : [],
      ),
    },
  };
}

function scrub(event: ErrorEvent): ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, environment, sdk } = event;
  return {
    ...{ type, event_id, timestamp, level, platform, release, environment, sdk },
    debug_meta: event.debug_meta,
    tags: { system: event.tags?.system },
    breadcrumbs: event.breadcrumbs,
    exception: { values: event.exception?.values?.map(placeOf) },
  };
}

export const SAFE_OPTIONS = {
  beforeSend: scrub,
  beforeBreadcrumb: crumb => (OUR_CRUMBS.includes(crumb.category ?? '') ? crumb : null),
  sendClientReports: false,
} satisfies BrowserOptions;
