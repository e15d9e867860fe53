import { editsBetween, type Edits } from '@cbhi/domain';

/**
 * What an edit sends. A correction also repeats each `earlier` value that the record already shows:
 * after a restore, the phone's copy can hold a value that the server has lost.
 */
export function editsToSend<T extends object>(
  record: T,
  details: Partial<T>,
  earlier: Edits<T> = {},
): ReturnType<typeof editsBetween<T>> {
  const shown = Object.entries<{ to?: unknown } | undefined>(earlier).filter(
    ([field, edit]) => edit && record[field as keyof T] === (edit.to ?? null),
  );
  return { ...Object.fromEntries(shown), ...editsBetween(record, details) };
}
