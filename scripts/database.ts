import { Client, escapeIdentifier } from 'pg';

import { getDatabaseUrl } from './environment';

export async function runMaintenanceStatement(statement: string): Promise<void> {
  const client = new Client(getDatabaseUrl('postgres'));
  await client.connect().catch((cause: unknown) => {
    throw new Error(
      `Cannot connect to PostgreSQL: host=${client.host}, port=${client.port}. Start it, or set DATABASE_URL in .env.`,
      { cause },
    );
  });
  await client.query(statement).finally(() => client.end());
}

/** Replaces `databaseName` with an empty database and returns its address. */
export async function recreateDatabase(databaseName: string): Promise<string> {
  const identifier = escapeIdentifier(databaseName);
  await runMaintenanceStatement(`DROP DATABASE IF EXISTS ${identifier} WITH (FORCE)`);
  await runMaintenanceStatement(`CREATE DATABASE ${identifier}`);
  return getDatabaseUrl(databaseName);
}
