import type { Period } from '../period';
import { toInstant } from '../values/dates';
import { formatMoney } from '../values/money';
import { makeItem, type SyncItem } from '../wire/items';
import type { SamplePerson } from './sample-people';

export interface EnrollmentTerms {
  newId(): string;
  kebeleId: string;
  period: Period;
  capturedAt: number;
  receiptNumber: string;
  head?: SamplePerson;
}

const ALMAZ: SamplePerson = {
  fullName: 'Almaz Tesfaye',
  sex: 'F',
  dateOfBirth: '1990-03-01',
  relationship: 'head',
  phone: null,
};

/** A household of one, paid in full, as a phone would send it. */
export function paidEnrollmentItem(terms: EnrollmentTerms): SyncItem<'enroll'> {
  const { newId, kebeleId, period, receiptNumber, head = ALMAZ } = terms;
  const recordId = newId();
  return makeItem('enroll', {
    id: newId(),
    recordId,
    payload: {
      capturedAt: toInstant(terms.capturedAt),
      kebeleId,
      temporaryNumber: `T-${recordId}`,
      village: 'Gote 2',
      members: [{ id: newId(), ...head }],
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
