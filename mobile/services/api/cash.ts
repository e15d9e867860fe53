import {
  cashBookReplySchema,
  emptyReplySchema,
  handoverCountSchema,
  officersCashReplySchema,
  paymentCorrectionSchema,
  type HandoverCount,
  type OfficerBook,
  type OfficerCash,
  type PaymentCorrection,
} from '@cbhi/domain';
import { API_PATHS } from './endpoints';
import type { Http } from './http';

/** What a supervisor does with officers' cash. */
export interface CashApi {
  listOfficersCash(): Promise<OfficerCash[]>;
  readCashBook(officerId: string, limit: number): Promise<OfficerBook>;
  countHandover(handoverId: string, count: HandoverCount): Promise<void>;
  correctPayment(paymentId: string, correction: PaymentCorrection): Promise<void>;
}

export function createCashApi(http: Http, token: string): CashApi {
  const post = async (url: string, data: object): Promise<void> => {
    await http(emptyReplySchema, { method: 'POST', url, token, data });
  };
  return {
    listOfficersCash: async () =>
      (await http(officersCashReplySchema, { url: API_PATHS.officersCash, token })).officers,
    readCashBook: (officer, limit) =>
      http(cashBookReplySchema, { url: API_PATHS.cashEntries, token, params: { officer, limit } }),
    countHandover: (id, count) =>
      post(API_PATHS.confirmHandover(id), handoverCountSchema.encode(count)),
    correctPayment: (id, correction) =>
      post(API_PATHS.correctPayment(id), paymentCorrectionSchema.encode(correction)),
  };
}
