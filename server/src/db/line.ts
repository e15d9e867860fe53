import type { Database } from './database';

const lines = new WeakMap<Database, Map<string, Promise<unknown>>>();

/** Starts `work` once this process's earlier work under the same name has ended, well or badly. */
export function inLine<T>(db: Database, name: string, work: () => Promise<T>): Promise<T> {
  const lastByName = lines.get(db) ?? new Map<string, Promise<unknown>>();
  lines.set(db, lastByName);
  const turn = (lastByName.get(name) ?? Promise.resolve()).then(work);
  // Without the result, which would otherwise be kept until the next work comes.
  const ignore = (): void => {};
  lastByName.set(name, turn.then(ignore, ignore));
  return turn;
}
