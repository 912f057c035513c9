/** Whatever is still running by then is cut off. The database is as safe as after any crash. */
const DEADLINE_MS = 13_000;

/** Lets requests in flight finish. A repeat changes nothing, since npm passes Ctrl+C on a second time. */
export function stopOnSignal(stop: () => Promise<void>): void {
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      setTimeout(() => process.exit(1), DEADLINE_MS);
      stopping ??= stop().then(() => process.exit(0));
    });
  }
}
