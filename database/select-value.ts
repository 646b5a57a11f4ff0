import type { SqliteConnection, SqlValue } from '@/types/sqlite.types';

/** Runs a statement that always returns one row, with one column named `value`. */
export async function selectValue<Value extends SqlValue>(
  connection: SqliteConnection,
  sql: string,
  parameters?: readonly SqlValue[],
): Promise<Value> {
  const [row] = await connection.selectRows<{ value: Value }>(sql, parameters);
  if (!row) throw new Error('expected one row, received none');
  return row.value;
}
