import {
  emptyReplySchema,
  flagsReplySchema,
  heldItemsReplySchema,
  mergePreviewReplySchema,
  officersReplySchema,
  periodReplySchema,
  periodSettingsSchema,
  periodsReplySchema,
  reportReplySchema,
  signInDetailsReplySchema,
  serverStatusReplySchema,
  totalsReplySchema,
  transferReplySchema,
  type Repricing,
  type Transfer,
  type DuplicateFlag,
  type FlagResolution,
  type HeldDecision,
  type HeldQuery,
  type MergeDecision,
  type MergePreview,
  type NewOfficer,
  type Officer,
  type Period,
  type PeriodSettings,
  type SignInDetails,
  type ServerStatus,
  type Eligible,
  type Report,
  type ReportScope,
  type Totals,
  type UnacceptedItem,
} from '@cbhi/domain';
import type { ZodType } from 'zod';
import { createCashApi, type CashApi } from './cash';
import { API_PATHS } from './endpoints';
import { WORKBOOK_REQUEST, workbookSchema } from './workbook';
import type { Http } from './http';
import { createOversightApi, type OversightApi } from './oversight';

/** Supervisor actions go straight to the server, so they alone need a connection. */
export interface SupervisorApi extends CashApi, OversightApi {
  listPeriods(): Promise<Period[]>;
  savePeriod(settings: PeriodSettings, existing?: Period): Promise<Period>;
  listOfficers(): Promise<Officer[]>;
  assign(userId: string, kebeleIds: string[]): Promise<void>;
  deactivateOfficer(userId: string): Promise<void>;
  reactivateOfficer(userId: string): Promise<void>;
  addOfficer(officer: NewOfficer): Promise<SignInDetails>;
  resetPassword(userId: string, password?: string): Promise<SignInDetails>;
  listFlags(): Promise<{ flags: DuplicateFlag[]; more: boolean }>;
  previewMerge(flagId: string, decision: MergeDecision): Promise<MergePreview>;
  resolveFlag(flagId: string, resolution: FlagResolution): Promise<void>;
  listHeldItems(query?: HeldQuery): Promise<{ items: UnacceptedItem[]; more: boolean }>;
  decideHeldItem(
    item: Pick<UnacceptedItem, 'id' | 'officerId'>,
    decision: HeldDecision,
  ): Promise<void>;
  cancelMembership(membershipId: string, reason: string, noRefund?: boolean): Promise<void>;
  repriceMembership(membershipId: string, repricing: Repricing): Promise<void>;
  moveHousehold(householdId: string, kebeleId: string): Promise<void>;
  /** Returns the number of the household that they join. */
  transferPeople(householdId: string, transfer: Transfer): Promise<string>;
  voidPayment(paymentId: string, reason: string): Promise<void>;
  readReport(scope: ReportScope): Promise<Report>;
  downloadReport(scope: ReportScope): Promise<Uint8Array<ArrayBuffer>>;
  saveEligible(periodId: string, kebeles: Eligible): Promise<void>;
  readTotals(periodId: string): Promise<Totals>;
  readServerStatus(): Promise<ServerStatus>;
}

export function createSupervisorApi(http: Http, token: string): SupervisorApi {
  const get = <Reply>(reply: ZodType<Reply>, url: string): Promise<Reply> =>
    http(reply, { url, token });
  const send = async (method: 'POST' | 'PUT', url: string, data: object): Promise<void> => {
    await http(emptyReplySchema, { method, url, token, data });
  };
  return {
    ...createCashApi(http, token),
    listPeriods: async () => (await get(periodsReplySchema, API_PATHS.periods)).periods,
    savePeriod: async (settings, existing) => {
      const data = {
        ...periodSettingsSchema.encode(settings),
        id: existing?.id,
        version: existing?.version,
      };
      const method = existing ? 'PUT' : 'POST';
      return (await http(periodReplySchema, { method, url: API_PATHS.periods, token, data }))
        .period;
    },
    listOfficers: async () => (await get(officersReplySchema, API_PATHS.officers)).officers,
    assign: (userId, kebeleIds) => send('PUT', API_PATHS.assignments, { userId, kebeleIds }),
    deactivateOfficer: (userId) => send('POST', API_PATHS.deactivateOfficer(userId), {}),
    reactivateOfficer: (userId) => send('POST', API_PATHS.reactivateOfficer(userId), {}),
    addOfficer: (data) =>
      http(signInDetailsReplySchema, { method: 'POST', url: API_PATHS.officers, token, data }),
    resetPassword: (userId, password) =>
      http(signInDetailsReplySchema, {
        method: 'POST',
        url: API_PATHS.resetPassword(userId),
        token,
        data: { password },
      }),
    listFlags: () => get(flagsReplySchema, API_PATHS.flags),
    previewMerge: async (flagId, data) => {
      const url = API_PATHS.previewMerge(flagId);
      return (await http(mergePreviewReplySchema, { method: 'POST', url, token, data })).preview;
    },
    resolveFlag: (flagId, resolution) => send('POST', API_PATHS.resolveFlag(flagId), resolution),
    ...createOversightApi(http, token),
    listHeldItems: (params) =>
      http(heldItemsReplySchema, { url: API_PATHS.heldItems, token, params }),
    decideHeldItem: ({ id, officerId }, decision) =>
      send('POST', API_PATHS.decideHeldItem(officerId, id), decision),
    cancelMembership: (membershipId, reason, noRefund) =>
      send('POST', API_PATHS.cancelMembership(membershipId), { reason, noRefund }),
    repriceMembership: (membershipId, repricing) =>
      send('POST', API_PATHS.repriceMembership(membershipId), repricing),
    moveHousehold: (householdId, kebeleId) =>
      send('POST', API_PATHS.moveHousehold(householdId), { kebeleId }),
    transferPeople: async (householdId, data) => {
      const url = API_PATHS.transferPeople(householdId);
      return (await http(transferReplySchema, { method: 'POST', url, token, data }))
        .householdNumber;
    },
    voidPayment: (paymentId, reason) => send('POST', API_PATHS.voidPayment(paymentId), { reason }),
    readReport: (params) => http(reportReplySchema, { url: API_PATHS.report, token, params }),
    downloadReport: (params) =>
      http(workbookSchema, { ...WORKBOOK_REQUEST, url: API_PATHS.reportWorkbook, token, params }),
    saveEligible: (periodId, kebeles) => send('PUT', API_PATHS.eligible(periodId), { kebeles }),
    readTotals: (periodId) => get(totalsReplySchema, API_PATHS.totals(periodId)),
    readServerStatus: () => get(serverStatusReplySchema, API_PATHS.serverStatus),
  };
}
