import { referenceKey, type IndigentEntry } from '@cbhi/domain';
import type { Layout } from './header';
import { countUnknownPlaces, type Locate, type UnknownPlace } from './places';
import { REGISTER } from './register-layout';
import { isBlank, readTable, textFault, type Skip } from './table';

type NumberedEntry = IndigentEntry & { line: number };

export interface IndigentFile {
  entries: NumberedEntry[];
  skipped: Skip[];
  unknownPlaces: UnknownPlace[];
}

const { place, village, fullName } = REGISTER.headings;
const LAYOUT: Layout<'reference' | 'name' | 'kebele' | 'village'> = {
  headings: {
    reference: ['Reference', 'Indigent Reference', 'Indigent Ref', 'Ref', 'መለያ ቁጥር'],
    name: ["Head's Name", 'Head Name', 'Head', 'Household Head', ...fullName],
    kebele: place,
    village,
  },
  required: ['reference', 'name', 'kebele'],
};

export async function readIndigentFile(file: string, locate: Locate): Promise<IndigentFile> {
  const entries = new Map<string, NumberedEntry>();
  const skipped: Skip[] = [];
  const unplaced: { place: string; id: string }[] = [];
  for (const { line, cells, fault } of (await readTable(file, LAYOUT)).rows) {
    const missing = LAYOUT.required.filter((field) => isBlank(cells[field]));
    const first = entries.get(referenceKey(cells.reference));
    const reason = [
      fault,
      missing.length > 0 && `no ${missing.join(', ')}`,
      ...Object.entries(cells).map(([field, cell]) => textFault(field, cell)),
      first && `row ${first.line} has the same reference; each family in the woreda needs its own`,
    ].find(Boolean);
    const location = locate(cells.kebele, cells.reference);
    if (reason) skipped.push({ line, reason });
    else if (!location) unplaced.push({ place: cells.kebele, id: cells.reference });
    else {
      entries.set(referenceKey(cells.reference), {
        line,
        reference: cells.reference,
        kebeleId: location.kebele.id,
        headName: cells.name,
        village: cells.village || location.village,
      });
    }
  }
  return { entries: [...entries.values()], skipped, unknownPlaces: countUnknownPlaces(unplaced) };
}
