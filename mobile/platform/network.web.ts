export async function isOnline(): Promise<boolean> {
  return navigator.onLine;
}

export function onConnectionRegained(listener: () => void): () => void {
  const notify = (): void => listener();
  window.addEventListener('online', notify);
  return () => window.removeEventListener('online', notify);
}

export function onForeground(listener: () => void): () => void {
  const notify = (): void => {
    if (document.visibilityState === 'visible') listener();
  };
  document.addEventListener('visibilitychange', notify);
  return () => document.removeEventListener('visibilitychange', notify);
}

export function onConnectionLost(listener: () => void): () => void {
  const notify = (): void => listener();
  window.addEventListener('offline', notify);
  return () => window.removeEventListener('offline', notify);
}
