export function watchConnection(onChange: (isOnline: boolean) => void): () => void {
  const report = () => onChange(navigator.onLine);
  const listening = new AbortController();
  for (const event of ['online', 'offline']) {
    window.addEventListener(event, report, { signal: listening.signal });
  }
  report();
  return () => listening.abort();
}
