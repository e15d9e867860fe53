import type { IsoDate } from '../values/dates';
import { addFigures, FIGURES, NO_FIGURES, type Figures } from './figures';

export interface TallyKey {
  periodId: string;
  day: IsoDate;
  kebeleId: string;
  officerId: string;
}

/** By how much the figures changed on one day. Any span of days is then a plain sum. */
export type Tally = TallyKey & Figures;

/** Tallies that add up by key. */
export class TallySheet {
  private readonly byKey = new Map<string, { key: TallyKey; figures: Figures }>();

  add(key: TallyKey, figures: Partial<Figures>, sign: number): void {
    const id = `${key.periodId} ${key.day} ${key.kebeleId} ${key.officerId}`;
    const line = this.byKey.get(id) ?? { key, figures: { ...NO_FIGURES } };
    this.byKey.set(id, line);
    addFigures(line.figures, figures, sign);
  }

  /** Those that change anything. */
  tallies(): Tally[] {
    return [...this.byKey.values()]
      .filter(({ figures }) => FIGURES.some((name) => figures[name] !== 0))
      .map(({ key, figures }) => ({ ...key, ...figures }));
  }
}
