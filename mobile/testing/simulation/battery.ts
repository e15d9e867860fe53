import type { SqlDriver } from '../../services/database/connection';
import { openSqliteDriver } from '../sqliteDriver';

class Killed extends Error {}

/** Kills a phone between two statements. Nothing runs after that, and its open transaction is lost. */
export class Battery {
  commits = 0;
  private statementsLeft = Infinity;
  private inTransaction = false;
  private readonly sqlite = openSqliteDriver();

  readonly driver: SqlDriver = {
    execAsync: async (source) => {
      this.drain();
      await this.sqlite.execAsync(source);
      this.inTransaction = source !== 'COMMIT' && source !== 'ROLLBACK';
      if (source === 'COMMIT') this.commits++;
    },
    getAllAsync: async (source, params) => {
      this.drain();
      return this.sqlite.getAllAsync(source, params);
    },
    runAsync: async (source, params) => {
      this.drain();
      return this.sqlite.runAsync(source, params);
    },
    closeAsync: () => this.sqlite.closeAsync(),
  };

  private drain(): void {
    if (this.statementsLeft-- <= 0) throw new Killed();
  }

  /** Runs `work` with power for so many statements, then restarts. Returns whether the phone died. */
  async runFor(statements: number, work: () => Promise<unknown>): Promise<boolean> {
    this.statementsLeft = statements;
    try {
      await work();
    } catch (error) {
      if (!(error instanceof Killed)) throw error;
    }
    if (this.inTransaction) await this.sqlite.execAsync('ROLLBACK');
    this.inTransaction = false;
    const died = this.statementsLeft < 0;
    this.statementsLeft = Infinity;
    return died;
  }
}
