import { parseMoney, type CashChange, type CashEntry } from '@cbhi/domain';
import type { Wording } from '@/i18n/format';

/** "Receipt 004101", "Refund", "Hand-over S-12". */
export function entryName({ kind, reference }: CashEntry, { t }: Wording): string {
  return [t(`cash.kind.${kind}`), reference].filter(Boolean).join(' ');
}

export function householdName({ headName, householdNumber }: CashEntry): string {
  return [headName, householdNumber].filter(Boolean).join(' · ');
}

/** Cash that left the officer's hand has a minus sign. */
export function signedAmount({ kind, amount }: CashEntry, { format }: Wording): string {
  return (kind === 'receipt' ? '' : '−') + format.money(amount);
}

export function inHandLabel(inHand: number, { t }: Wording): string {
  return t(inHand < 0 ? 'cash.owedToOfficer' : 'cash.inHand');
}

/** What a supervisor changed, who, when and why. */
export function changeText(change: CashChange, { t, format }: Wording): string {
  const written = (value = ''): string => {
    const amount = parseMoney(value);
    return change.what === 'amount' && amount.ok ? format.money(amount.value) : value;
  };
  const what = t(`cash.change.${change.what}`, {
    from: written(change.from),
    to: written(change.to),
  });
  return [what, change.reason, change.by, format.dateTime(change.at)].filter(Boolean).join(' · ');
}
