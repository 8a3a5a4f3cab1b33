export function watchNetwork(listener: (online: boolean) => void): () => void {
  const listening = new AbortController();
  const report = (): void => listener(navigator.onLine);
  for (const event of ['online', 'offline']) window.addEventListener(event, report, listening);
  report();
  return () => listening.abort();
}
