import { countQueue, type QueueCounts } from '@/services/queries/queue';
import { useDeviceQuery } from './useDevice';

/** Undefined until read, so that no screen claims that all is sent before it knows. */
export function useQueueCounts(): QueueCounts | undefined {
  // "Everything is sent" must not be old news, even for the moment in which a tab comes back.
  return useDeviceQuery(countQueue, [], { whileHidden: true }).data;
}
