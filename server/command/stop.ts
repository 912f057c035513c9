/** Lets requests in flight finish. A second signal of the same kind ends the process at once. */
export function stopOnSignal(stop: () => Promise<void>): void {
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      stopping ??= stop().then(() => process.exit(0));
    });
  }
}
