import {
  ITEM_TYPES,
  MEMBERSHIP_TYPES,
  parseMoney,
  RELATIONSHIPS,
  REMOVAL_REASONS,
  SEXES,
  type EditedField,
  type EventKind,
  type FieldChange,
  type HistoryLine,
} from '@cbhi/domain';
import type { Wording } from './format';

const FIELD_LABELS = {
  fullName: 'member.fullName',
  sex: 'member.sex',
  dateOfBirth: 'member.dateOfBirth',
  dobEstimated: 'history.field.dobEstimated',
  relationship: 'member.relationship',
  phone: 'history.field.phone',
  disabled: 'history.field.disabled',
  village: 'household.village',
  cardNumber: 'household.cardNumber',
  lat: 'history.field.lat',
  lng: 'history.field.lng',
  type: 'membership.type',
  band: 'membership.band',
  indigentRef: 'household.indigentRef',
  indigentNote: 'history.field.indigentNote',
  amount: 'history.field.amount',
  receiptNumber: 'membership.receipt',
} as const satisfies Record<EditedField, string>;

type ValueKind = EditedField | 'removal' | 'work';

/** What an event's `to` holds, where it names no field. */
const VALUE_KINDS: Partial<Record<EventKind, ValueKind>> = {
  sold: 'type',
  renewed: 'type',
  joined: 'relationship',
  removed: 'removal',
  paid: 'amount',
  paid_at_bank: 'amount',
  refunded: 'amount',
};
const ON_MEMBERSHIP: EventKind[] = ['sold', 'renewed', 'cancelled', 'cancelled_no_refund'];
const MEMBERSHIP_FIELDS: EditedField[] = ['type', 'band', 'indigentRef', 'indigentNote'];

/** A value that this app does not know is shown as it came. */
function valueText(wording: Wording, kind: ValueKind | undefined, value?: string | null): string {
  const { t, format } = wording;
  if (!value) return t(kind === 'band' ? 'membership.standardBand' : 'history.empty');
  const named = <Code>(codes: readonly Code[], label: (code: Code) => string): string =>
    codes.includes(value as Code) ? label(value as Code) : value;
  switch (kind) {
    case 'sex':
      return named(SEXES, (code) => t(`sex.${code}`));
    case 'relationship':
      return named(RELATIONSHIPS, (code) => t(`relationship.${code}`));
    case 'type':
      return named(MEMBERSHIP_TYPES, (code) => t(`membershipType.${code}`));
    case 'removal':
      return named(REMOVAL_REASONS, (code) => t(`removeMember.reasons.${code}`));
    case 'work':
      return named(
        ITEM_TYPES.map((type) => type.kind),
        (code) => t(`actionKind.${code}`),
      );
    case 'dobEstimated':
    case 'disabled':
      return t(`member.disabledAnswer.${value === 'true' ? 'yes' : 'no'}`);
    case 'dateOfBirth':
      return format.date(value);
    case 'amount': {
      const amount = parseMoney(value);
      return amount.ok ? format.money(amount.value) : value;
    }
    default:
      return value;
  }
}

function subjectText(wording: Wording, { kind, field, subject }: HistoryLine): string {
  const { t, format } = wording;
  if (ON_MEMBERSHIP.includes(kind)) return format.date(subject);
  if (field && MEMBERSHIP_FIELDS.includes(field))
    return t('history.membership', { subject: format.date(subject) });
  if (field === 'amount' || field === 'receiptNumber') return t('history.receipt', { subject });
  return kind.startsWith('work_') ? valueText(wording, 'work', subject) : subject;
}

export function eventText(wording: Wording, event: HistoryLine): string {
  const { t } = wording;
  const { kind, field } = event;
  const valueKind = field ?? VALUE_KINDS[kind];
  return t(`history.event.${kind}`, {
    subject: subjectText(wording, event),
    field: field ? t(FIELD_LABELS[field]) : '',
    from: valueText(wording, valueKind, event.from),
    to: valueText(wording, valueKind, event.to),
  });
}

export function changeText(wording: Wording, { field, from, to }: FieldChange): string {
  return wording.t('history.change', {
    field: wording.t(FIELD_LABELS[field]),
    from: valueText(wording, field, from),
    to: valueText(wording, field, to),
  });
}

export function whoAndWhen(
  { t, format }: Wording,
  { by, at }: { by: string | null; at: string },
): string {
  return `${by ?? t('history.byImport')} · ${format.dateTime(at)}`;
}
