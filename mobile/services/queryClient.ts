import { MutationCache, notifyManager, QueryCache, QueryClient } from '@tanstack/react-query';
import { logError } from '../platform/log';

/** The first part of the key of every query that reads the device database. */
const DEVICE_QUERIES = 'device';

// Functions are numbered, since a release build shortens their names.
const reads: unknown[] = [];

/** How the key starts for every query that this function answers. */
export function keyOfRead(read: unknown): [string, number] {
  if (!reads.includes(read)) reads.push(read);
  return [DEVICE_QUERIES, reads.indexOf(read)];
}

// By default a result waits for a timer, and so for a whole frame to be drawn without it.
notifyManager.setScheduler((notify) => queueMicrotask(notify));

// Queries read the phone, or say for themselves that they are offline, so none waits for a network.
export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: (error) => logError('read', error) }),
  mutationCache: new MutationCache({ onError: (error) => logError('save', error) }),
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false, gcTime: 0 },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

const CATCH_UP_MS = 1000;
let catchUp: ReturnType<typeof setTimeout> | undefined;

/** The screen in front reads at once. Hidden ones follow after a lull, so that none shows old news. */
export function rereadDevice(): void {
  const queryKey = [DEVICE_QUERIES];
  void queryClient.invalidateQueries({ queryKey });
  clearTimeout(catchUp);
  catchUp = setTimeout(() => {
    for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
      // A failure stays on the query, for its screen to report.
      if (query.state.isInvalidated && query.isFetched()) query.fetch().catch(() => undefined);
    }
  }, CATCH_UP_MS);
}
