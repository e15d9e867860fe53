import type { SqlDriver, SqlValue } from './connection';

interface Statement {
  executeAsync<Row>(params: SqlValue[]): Promise<{ getAllAsync(): Promise<Row[]> }>;
  finalizeAsync(): Promise<void>;
}

/** An open database of expo-sqlite's. */
export interface Connection extends Pick<SqlDriver, 'execAsync' | 'closeAsync'> {
  prepareAsync(source: string): Promise<Statement>;
}

/** Searches and batches vary in shape, so the statements have no natural end. */
const MOST_STATEMENTS = 200;

/** expo-sqlite's own helpers prepare and finalize at every call, which triples a write's round trips. */
export function reuseStatements(connection: Connection): SqlDriver {
  const statements = new Map<string, Statement>();

  async function forget(source: string): Promise<void> {
    const statement = statements.get(source);
    statements.delete(source);
    // Finalizing frees the statement in any case, and only repeats its last error.
    await statement?.finalizeAsync().catch(() => undefined);
  }

  async function forgetAll(): Promise<void> {
    for (const source of [...statements.keys()]) await forget(source);
  }

  async function execute<Row>(source: string, params: SqlValue[]): Promise<Row[]> {
    if (statements.size > MOST_STATEMENTS) await forgetAll();
    const statement = statements.get(source) ?? (await connection.prepareAsync(source));
    statements.set(source, statement);
    try {
      // Read to the end even for a write, since a statement left half way would block the commit.
      return await (await statement.executeAsync<Row>(params)).getAllAsync();
    } catch (error) {
      await forget(source);
      throw error;
    }
  }

  return {
    execAsync: (source) => connection.execAsync(source),
    getAllAsync: execute,
    runAsync: execute,
    async closeAsync() {
      await forgetAll();
      await connection.closeAsync();
    },
  };
}
