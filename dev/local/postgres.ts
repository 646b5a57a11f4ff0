import { execFileSync } from 'node:child_process';

export const DATABASE_URL = process.env.DATABASE_URL || 'postgres:///kol_kehila_dev';

/** Returns the address of the database `name` on the server of `DATABASE_URL`. */
export function getDatabaseUrl(name: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = `/${encodeURIComponent(name)}`;
  return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Runs `sql` in psql and returns its rows. `variables` are psql variables, such as `:"name"`. */
export function runSql(
  databaseUrl: string,
  sql: string,
  variables: Record<string, string> = {},
): string {
  const assignments = Object.entries({ ON_ERROR_STOP: '1', ...variables }).map(
    ([name, value]) => `--set=${name}=${value}`,
  );
  const options = ['--no-psqlrc', '--no-password', '--quiet', '--tuples-only', '--no-align'];
  return execFileSync('psql', [...options, ...assignments, databaseUrl], {
    input: sql,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, PGCLIENTENCODING: 'UTF8', PGCONNECT_TIMEOUT: '10' },
  }).trim();
}

function runMaintenanceSql(sql: string, variables?: Record<string, string>): string {
  return runSql(getDatabaseUrl('postgres'), sql, variables);
}

/** Throws a one-line error that says what to set if PostgreSQL cannot be reached. */
export function checkPostgres(): void {
  try {
    runMaintenanceSql('SELECT 1');
  } catch (cause) {
    throw new Error(
      'psql cannot reach PostgreSQL: start it, or set DATABASE_URL, for example to postgres://user:password@localhost:5432/kol_kehila_dev',
      { cause },
    );
  }
}

export function hasDatabase(name: string): boolean {
  return runMaintenanceSql("SELECT 1 FROM pg_database WHERE datname = :'name'", { name }) === '1';
}

export function createDatabase(name: string, template = 'template0'): void {
  runMaintenanceSql(`CREATE DATABASE :"name" TEMPLATE :"template" ENCODING 'UTF8'`, {
    name,
    template,
  });
}

/** Avoids `WITH (FORCE)`, which fails for an ordinary user while autovacuum is connected. */
export function dropDatabase(name: string): void {
  runMaintenanceSql(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE usename = current_user AND datname = :'name';
     DROP DATABASE IF EXISTS :"name"`,
    { name },
  );
}
