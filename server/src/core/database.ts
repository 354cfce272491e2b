import pg from 'pg';
import type { Sql } from 'sql-template-tag';

import { Problem } from '@berlina/domain/core/problem';

export { default as sql, empty, type Sql } from 'sql-template-tag';

const DEADLOCK = '40P01';
const TRIES_ON_DEADLOCK = 3;

const { builtins, getTypeParser, setTypeParser } = pg.types;
const parseInstant: (value: string) => Date = getTypeParser(builtins.TIMESTAMPTZ);
setTypeParser(builtins.TIMESTAMPTZ, (value) => new Date(parseInstant(value)).toISOString());
setTypeParser(builtins.DATE, String);
setTypeParser(builtins.INT8, Number);
setTypeParser(builtins.NUMERIC, Number);

/** The pool or a transaction. Rows come back with camelCase keys, instants and days as ISO text, sums as numbers. */
export interface Db {
  all: <Row>(statement: Sql) => Promise<Row[]>;
  first: <Row>(statement: Sql) => Promise<Row | undefined>;
  /** No row is a 404, which is also the answer for another company's row. */
  one: <Row>(statement: Sql) => Promise<Row>;
  /** Gives the number of rows touched. */
  run: (statement: Sql) => Promise<number>;
}

export interface Database extends Db {
  /** `work` runs again from the start if PostgreSQL undoes it to end a deadlock. */
  transaction: <Result>(work: (tx: Db) => Promise<Result>) => Promise<Result>;
  close: () => Promise<void>;
}

const camelCase = (column: string): string => column.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase());

function statementsOn(connection: pg.Pool | pg.PoolClient): Db {
  const all = async <Row>({ text, values }: Sql): Promise<Row[]> => {
    const { fields, rows } = await connection.query({ text, values, rowMode: 'array' });
    const keys = fields.map(({ name }) => camelCase(name));
    // Filling copies of one object is several times quicker than building each from its entries.
    const blank: Record<string, unknown> = Object.fromEntries(keys.map((key) => [key, null]));
    return rows.map((cells) => {
      const row = { ...blank };
      keys.forEach((key, index) => (row[key] = cells[index]));
      return row as Row;
    });
  };
  return {
    all,
    first: async <Row>(statement: Sql) => (await all<Row>(statement))[0],
    one: async <Row>(statement: Sql) => {
      const [row] = await all<Row>(statement);
      if (!row) throw new Problem('not_found');
      return row;
    },
    run: async ({ text, values }) => (await connection.query(text, values)).rowCount ?? 0,
  };
}

// Our queries read a few rows of one company through an index. Compiling one or starting workers for it takes longer
// than running it, and at a spinning disk's page cost the planner would rather read every company's rows.
export const CONNECTION_OPTIONS =
  '-c timezone=UTC -c jit=off -c max_parallel_workers_per_gather=0 -c random_page_cost=1.1';

const ignore = (): void => undefined;

/** A lost connection fails the statement that needed it, and the pool replaces it. Unheard, it would end the process. */
export function openPool(config: pg.PoolConfig): pg.Pool {
  return new pg.Pool(config).on('error', ignore).on('connect', (connection) => connection.on('error', ignore));
}

export function openDatabase(connectionString: string): Database {
  const pool = openPool({ connectionString, connectionTimeoutMillis: 10_000, options: CONNECTION_OPTIONS });

  return {
    ...statementsOn(pool),
    close: () => pool.end(),
    transaction: async (work) => {
      for (let tries = 1; ; tries++) {
        const connection = await pool.connect();
        try {
          await connection.query('begin');
          const result = await work(statementsOn(connection));
          await connection.query('commit');
          return result;
        } catch (error) {
          await connection.query('rollback').catch(ignore);
          const wasDeadlocked = error instanceof pg.DatabaseError && error.code === DEADLOCK;
          if (!wasDeadlocked || tries === TRIES_ON_DEADLOCK) throw error;
        } finally {
          connection.release();
        }
      }
    },
  };
}
