import * as z from 'zod';
import { referenceKey } from './values/references';
import { idSchema } from './wire/fields';

/** A family that the woreda has named as unable to pay. No two in a list have the same reference. */
const indigentEntrySchema = z.object({
  reference: z.string(),
  kebeleId: idSchema,
  headName: z.string(),
  village: z.string(),
});
export type IndigentEntry = z.output<typeof indigentEntrySchema>;

/** A period's list. A phone has the entries of its own kebeles, which may be none. */
export const indigentListSchema = z.object({
  periodId: idSchema,
  entries: z.array(indigentEntrySchema),
});
export type IndigentList = z.output<typeof indigentListSchema>;

/** Finds the entry that a household's reference names. Another kebele's entry is not the household's. */
export function indigentEntryFinder<Entry extends IndigentEntry>(
  entries: readonly Entry[],
): (kebeleId: string, reference: string) => Entry | undefined {
  const byKey = new Map(entries.map((entry) => [referenceKey(entry.reference), entry]));
  return (kebeleId, reference) => {
    const entry = byKey.get(referenceKey(reference));
    return entry?.kebeleId === kebeleId ? entry : undefined;
  };
}
