import type { Period } from '../period';
import { toInstant } from '../values/dates';
import { formatMoney } from '../values/money';
import { makeItem, type SyncItem } from '../wire/items';

export interface EnrollmentTerms {
  newId(): string;
  kebeleId: string;
  period: Period;
  capturedAt: number;
  receiptNumber: string;
  fullName?: string;
}

/** A household of one, paid in full, as a phone would send it. */
export function paidEnrollmentItem(terms: EnrollmentTerms): SyncItem<'enroll'> {
  const { newId, kebeleId, period, receiptNumber, fullName = 'Almaz Tesfaye' } = terms;
  const recordId = newId();
  return makeItem('enroll', {
    id: newId(),
    recordId,
    payload: {
      capturedAt: toInstant(terms.capturedAt),
      kebeleId,
      temporaryNumber: `T-${recordId}`,
      village: 'Gote 2',
      members: [
        { id: newId(), fullName, sex: 'F', dateOfBirth: '1990-03-01', relationship: 'head' },
      ],
      membership: {
        id: newId(),
        periodId: period.id,
        periodVersion: period.version,
        type: 'paying',
        payment: { id: newId(), receiptNumber, amount: formatMoney(period.premiumPerHousehold) },
      },
    },
  });
}
