import type { Kebele } from '@cbhi/domain';
import type { Database } from '../db';
import { selectKebeles, type PeriodKey } from '../reference';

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

export function periodById(db: Database, id: string): Promise<PeriodKey> {
  return db
    .selectFrom('periodVersions')
    .select(['id', 'schemeId'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new Error(`There is no period "${id}". See "cbhi periods".`));
}

export function woredaName({
  woreda,
  zone,
  region,
}: Pick<Kebele, 'woreda' | 'zone' | 'region'>): string {
  return `${woreda}, ${zone}, ${region}`;
}
