import { createHash } from 'node:crypto';

/** The same seed gives the same draws, and neighbouring seeds give unrelated ones. */
export class Random {
  private draws = 0;

  constructor(private readonly seed: number) {}

  private nextBytes(): Buffer {
    return createHash('sha256').update(`${this.seed} ${this.draws++}`).digest();
  }

  private fraction(): number {
    return this.nextBytes().readUInt32BE() / 2 ** 32;
  }

  /** Both ends included. */
  between(low: number, high: number): number {
    return low + Math.floor(this.fraction() * (high - low + 1));
  }

  chance(probability: number): boolean {
    return this.fraction() < probability;
  }

  pick<T>(items: readonly [T, ...T[]]): T;
  pick<T>(items: readonly T[]): T | undefined;
  pick<T>(items: readonly T[]): T | undefined {
    return items[this.between(0, items.length - 1)];
  }

  weighted<Name extends string>(weights: Record<Name, number>): Name {
    const names = Object.keys(weights) as Name[];
    return this.pick(names.flatMap((name) => Array<Name>(weights[name]).fill(name))) as Name;
  }

  uuid(): string {
    const hex = this.nextBytes().toString('hex');
    return hex.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
  }
}
