import type { Kebele } from '@cbhi/domain';
import type { Database } from '../db';

function selectKebeles(db: Database) {
  return db
    .selectFrom('kebeles')
    .innerJoin('schemes', 'schemes.id', 'kebeles.schemeId')
    .select(['kebeles.id', 'schemeId', 'code', 'name', 'woreda', 'zone', 'region']);
}

export function allKebeles(db: Database): Promise<Kebele[]> {
  return selectKebeles(db).orderBy('code').execute();
}

export function kebeleByCode(db: Database, code: string): Promise<Kebele> {
  return selectKebeles(db)
    .where('code', '=', code.trim())
    .executeTakeFirstOrThrow(
      () => new Error(`No kebele has the code "${code}". Find it with "cbhi kebeles NAME".`),
    );
}

export function woredaName({
  woreda,
  zone,
  region,
}: Pick<Kebele, 'woreda' | 'zone' | 'region'>): string {
  return `${woreda}, ${zone}, ${region}`;
}
