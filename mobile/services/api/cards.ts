import { cardReplySchema } from '@cbhi/domain';
import * as z from 'zod';
import { API_PATHS } from './endpoints';
import type { Http } from './http';

// A family is waiting for its card, which can be printed without a photo.
const PHOTO_WAIT_MS = 10_000;

export interface CardsApi {
  /** A phone holds only its own kebeles, so this warning needs a connection. Nothing waits for it. */
  isHeldElsewhere(cardNumber: string): Promise<boolean>;
  fetchPhoto(memberId: string): Promise<Uint8Array>;
}

/** A captive portal's page comes with status 200 too, and does not begin as a JPEG does. */
const jpegSchema = z
  .instanceof(ArrayBuffer)
  .transform((bytes) => new Uint8Array(bytes))
  .refine(([first, second]) => first === 0xff && second === 0xd8);

export function createCardsApi(http: Http, token: string): CardsApi {
  return {
    isHeldElsewhere: async (number) =>
      (await http(cardReplySchema, { url: API_PATHS.cards, token, params: { number } }))
        .heldElsewhere,
    fetchPhoto: (memberId) =>
      http(jpegSchema, {
        url: API_PATHS.photo(memberId),
        token,
        responseType: 'arraybuffer',
        timeout: PHOTO_WAIT_MS,
      }),
  };
}
