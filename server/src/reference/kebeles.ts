import { referenceKey, type Kebele } from '@cbhi/domain';
import { chunksOf, inTransaction, insertRows, repeatableIds } from '../db';
import type { Database, KebelesTable, SchemesTable } from '../db';

export type KebeleRow = Omit<Kebele, 'id' | 'schemeId'>;
type Woreda = Pick<Kebele, 'region' | 'zone' | 'woreda'>;

export interface KebeleImport<Row> {
  added: number;
  changed: number;
  unchanged: number;
  schemesAdded: number;
  /** Rows left out because their code belongs to another woreda, whose users may have work in it. */
  conflicts: { row: Row; owner: Woreda }[];
}

/** Woreda names repeat across zones, so a scheme is known by all three. */
export function schemeNameKey({ region, zone, woreda }: Woreda): string {
  return JSON.stringify([region, zone, woreda].map(referenceKey));
}

/** Every scheme's kebeles, each with its woreda, zone and region. */
export function selectKebeles(db: Database) {
  return db
    .selectFrom('kebeles')
    .innerJoin('schemes', 'schemes.id', 'kebeles.schemeId')
    .select(['kebeles.id', 'schemeId', 'code', 'name', 'woreda', 'zone', 'region']);
}

/** By name. */
export async function loadKebeles(
  db: Database,
  { schemeId, kebeleIds }: { schemeId: string; kebeleIds: readonly string[] },
): Promise<Kebele[]> {
  if (kebeleIds.length === 0) return [];
  const kebeles = await selectKebeles(db)
    .where('schemeId', '=', schemeId)
    .where('kebeles.id', 'in', kebeleIds)
    .orderBy('code')
    .execute();
  return kebeles.sort((a, b) => a.name.localeCompare(b.name, 'en'));
}

async function storeKebeles(trx: Database, kebeles: readonly KebelesTable[]): Promise<void> {
  // Sorted, so that two imports take the schemes' locks in one order.
  for (const schemeIds of chunksOf([...new Set(kebeles.map((one) => one.schemeId))].sort(), 2000)) {
    await trx
      .updateTable('schemes')
      .set((eb) => ({ sequence: eb('sequence', '+', 1), revision: eb('revision', '+', 1) }))
      .where('id', 'in', schemeIds)
      .execute();
  }
  for (const chunk of chunksOf(kebeles, 2000)) {
    await trx
      .insertInto('kebeles')
      .values(chunk)
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet((eb) => ({
          schemeId: eb.ref('excluded.schemeId'),
          name: eb.ref('excluded.name'),
        })),
      )
      .execute();
  }
}

/** Adds or corrects by code, all or nothing, with a scheme for each new woreda. No code may come twice. */
export function addKebeles<Row extends KebeleRow>(
  db: Database,
  rows: readonly Row[],
): Promise<KebeleImport<Row>> {
  return inTransaction(db, async (trx) => {
    const stored = await trx.selectFrom('schemes').selectAll().execute();
    const schemesByName = new Map(stored.map((scheme) => [scheme.nameKey, scheme]));
    const schemesById = new Map(stored.map((scheme) => [scheme.id, scheme]));
    const known = await trx.selectFrom('kebeles').selectAll().execute();
    const byCode = new Map(known.map((kebele) => [kebele.code, kebele]));
    const users = await trx.selectFrom('users').select('schemeId').distinct().execute();
    const staffed = new Set(users.map((user) => user.schemeId));

    const idOf = await repeatableIds(trx);
    const newSchemes: SchemesTable[] = [];
    const schemeFor = ({ region, zone, woreda }: Woreda, nameKey: string): SchemesTable => {
      const existing = schemesByName.get(nameKey);
      if (existing) return existing;
      const id = idOf('scheme', nameKey);
      // Storing its kebeles raises both numbers to 1.
      const scheme = { id, region, zone, woreda, nameKey, sequence: 0, revision: 0 };
      schemesByName.set(nameKey, scheme);
      schemesById.set(scheme.id, scheme);
      newSchemes.push(scheme);
      return scheme;
    };

    const report = { added: 0, changed: 0, unchanged: 0 };
    const conflicts: KebeleImport<Row>['conflicts'] = [];
    const changed: KebelesTable[] = [];
    for (const row of rows) {
      const { code, name } = row;
      const nameKey = schemeNameKey(row);
      const kebele = byCode.get(code);
      const owner = kebele && schemesById.get(kebele.schemeId);
      if (owner && owner.nameKey !== nameKey && staffed.has(owner.id)) {
        conflicts.push({ row, owner });
        continue;
      }
      const schemeId = schemeFor(row, nameKey).id;
      if (!kebele) {
        changed.push({ schemeId, id: idOf('kebele', code), code, name });
        report.added++;
      } else if (kebele.name === name && kebele.schemeId === schemeId) {
        report.unchanged++;
      } else {
        changed.push({ ...kebele, schemeId, name });
        report.changed++;
      }
    }

    await insertRows(trx, 'schemes', newSchemes);
    await storeKebeles(trx, changed);
    return { ...report, schemesAdded: newSchemes.length, conflicts };
  });
}
