import { PostgresDialect, type Dialect, type QueryCompiler } from 'kysely';
import pg from 'pg';
import { PostgresListCompiler } from './lists';

export const POOL_SIZE = 10;
const CONNECT_TIMEOUT_MS = 20_000;
/** A process that hangs inside a transaction would otherwise hold its scheme's lock for ever. */
const IDLE_IN_TRANSACTION_MS = 60_000;

/**
 * The default prices each lookup as a seek on a spinning disk. PostgreSQL then reads a woreda's whole
 * tables to find the ids of one batch, while the scheme is locked.
 */
const CHEAP_LOOKUPS = 'set random_page_cost = 1.1';

class ServerDialect extends PostgresDialect {
  override createQueryCompiler(): QueryCompiler {
    return new PostgresListCompiler();
  }
}

export function postgresDialect(url: string): Dialect {
  // Counts and sums of santim are far below 2^53.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);

  const pool = new pg.Pool({
    connectionString: url,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_IN_TRANSACTION_MS,
    types,
    // Kysely's own hook never gives back a connection on which it fails, and the pool would run out.
    onConnect: (client) => client.query(CHEAP_LOOKUPS),
  });
  // Unheard, a dropped connection ends the process. The pool replaces it, and a query on it rejects.
  const ignore = (): void => {};
  pool.on('error', ignore);
  pool.on('connect', (client) => client.on('error', ignore));
  return new ServerDialect({ pool });
}
