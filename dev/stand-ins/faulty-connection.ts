import type { SqlConnection } from '../../lib/db/connection';

/** Runs before each statement. It can throw to fail the statement, or delay it. */
export type StatementHook = (sql: string) => void | Promise<void>;

export interface FaultyConnection extends SqlConnection {
  beforeStatement: StatementHook | null;
}

export function createFaultyConnection(
  getConnection: () => Promise<SqlConnection>,
): FaultyConnection {
  let connectionPromise: Promise<SqlConnection> | undefined;
  async function prepareStatement(sql: string): Promise<SqlConnection> {
    await faulty.beforeStatement?.(sql);
    connectionPromise ??= getConnection();
    return connectionPromise;
  }
  const faulty: FaultyConnection = {
    beforeStatement: null,
    executeScript: async (sql) => (await prepareStatement(sql)).executeScript(sql),
    queryRows: async (sql, params) => (await prepareStatement(sql)).queryRows(sql, params),
  };
  return faulty;
}
