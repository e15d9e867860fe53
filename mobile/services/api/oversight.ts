import {
  checksReplySchema,
  emptyReplySchema,
  heldDecisionsReplySchema,
  historyReplySchema,
  type ChecksPage,
  type ChecksQuery,
  type HeldDecision,
  type HeldItemKey,
  type HistoryPage,
} from '@cbhi/domain';
import { API_PATHS } from './endpoints';
import type { Http } from './http';

export interface OversightApi {
  readHistory(householdId: string, page: number): Promise<HistoryPage>;
  listChecks(query?: ChecksQuery): Promise<ChecksPage>;
  markChecksSeen(ids: string[]): Promise<void>;
  /** Returns for each item null, or why the decision did not go through. */
  decideHeldItems(items: HeldItemKey[], decision: HeldDecision): Promise<(string | null)[]>;
}

export function createOversightApi(http: Http, token: string): OversightApi {
  return {
    readHistory: (householdId, page) =>
      http(historyReplySchema, { url: API_PATHS.history(householdId), token, params: { page } }),
    listChecks: (params) => http(checksReplySchema, { url: API_PATHS.checks, token, params }),
    markChecksSeen: async (ids) => {
      const url = API_PATHS.seenChecks;
      await http(emptyReplySchema, { method: 'POST', url, token, data: { ids } });
    },
    decideHeldItems: async (items, decision) => {
      const data = { items: items.map(({ officerId, id }) => ({ officerId, id })), decision };
      const url = API_PATHS.decideHeldItems;
      return (await http(heldDecisionsReplySchema, { method: 'POST', url, token, data })).errors;
    },
  };
}
