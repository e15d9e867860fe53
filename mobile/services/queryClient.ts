import { QueryClient } from '@tanstack/react-query';

/** The first part of the key of every query that reads the device database. */
export const DEVICE_QUERIES = 'device';

// Queries read the phone, or say for themselves that they are offline, so none waits for a network.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false, gcTime: 0 },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});
