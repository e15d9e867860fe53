import {
  cashOf,
  formatMoney,
  referenceKey,
  type Action,
  type MemberDetails,
  type MembershipType,
  type PaymentMethod,
  type Period,
  type Santim,
  type SyncItem,
} from '@cbhi/domain';
import type { CaptureContext } from './capture';

export interface CashInput {
  receiptNumber: string;
  amount: Santim;
  /** Cash when absent. */
  method?: PaymentMethod;
}

/** The fields of the type that was not chosen are ignored. */
export interface MembershipInput extends CashInput {
  type: MembershipType;
  indigentRef: string;
  indigentNote: string;
  band?: string | null;
  /** The people who were priced. Everyone when absent. */
  soldForIds?: string[];
}

export interface NewMemberInput extends MemberDetails {
  id: string;
  photoUri: string | null;
}

type WireMembership = Omit<SyncItem<'enroll'>['payload']['membership'], 'id'>;
type WirePayment = NonNullable<WireMembership['payment']>;

/** No receipt and no money is no payment. */
export function wirePayment(
  { receiptNumber, amount, method }: CashInput,
  context: CaptureContext,
): WirePayment | undefined {
  if (amount === 0 && referenceKey(receiptNumber) === '') return undefined;
  return { id: context.paymentId(), receiptNumber, amount: formatMoney(amount), method };
}

export function wireMembership(
  input: MembershipInput,
  period: Period,
  context: CaptureContext,
): WireMembership {
  const { type, indigentRef, indigentNote, band, soldForIds } = input;
  const terms = { periodId: period.id, periodVersion: period.version, type, soldForIds };
  return type === 'indigent'
    ? { ...terms, indigentRef, indigentNote }
    : { ...terms, band: band ?? undefined, payment: wirePayment(input, context) };
}

export function cashInputOf(action: Action): CashInput {
  const cash = cashOf(action);
  return {
    receiptNumber: cash?.receiptNumber ?? '',
    amount: cash?.amount ?? 0,
    method: cash?.method,
  };
}

export function membershipInputOf(action: Action<'enroll' | 'renew'>): MembershipInput {
  const { type, indigentRef, indigentNote, band, soldForIds } =
    action.kind === 'enroll' ? action.payload.membership : action.payload;
  return {
    type,
    indigentRef: indigentRef ?? '',
    indigentNote: indigentNote ?? '',
    band,
    soldForIds,
    ...cashInputOf(action),
  };
}
