import { countQueue, type QueueCounts } from '@/services/queries/queue';
import { useDeviceQuery } from './useDevice';

/** Undefined until read, so that no screen claims that all is sent before it knows. */
export function useQueueCounts(): QueueCounts | undefined {
  return useDeviceQuery('queueCounts', countQueue, []).data;
}
