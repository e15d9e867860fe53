import { cardReplySchema } from '@cbhi/domain';
import { API_PATHS } from './endpoints';
import type { Http } from './http';

/** A phone holds only its own kebeles, so this warning needs a connection. Nothing waits for it. */
export interface CardsApi {
  isHeldElsewhere(cardNumber: string): Promise<boolean>;
}

export function createCardsApi(http: Http, token: string): CardsApi {
  return {
    isHeldElsewhere: async (number) =>
      (await http(cardReplySchema, { url: API_PATHS.cards, token, params: { number } }))
        .heldElsewhere,
  };
}
