export function watchForeground(onReturn: () => void): () => void {
  const report = () => {
    if (!document.hidden) onReturn();
  };
  const listening = new AbortController();
  // Focus covers a shop that was opened in a window beside this one.
  for (const event of ['visibilitychange', 'focus']) {
    window.addEventListener(event, report, { signal: listening.signal });
  }
  return () => listening.abort();
}

export const isInForeground = (): boolean => !document.hidden;
