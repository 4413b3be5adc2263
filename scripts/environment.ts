import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(__dirname, '..');
export const BACKEND_DIRECTORY = path.join(ROOT_DIRECTORY, 'backend');
export const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile');
export const MOBILE_DEV_DIRECTORY = path.join(MOBILE_DIRECTORY, 'dev');

const DEFAULT_DATABASE_URL = 'postgres://localhost/lamella_dev';

const envFilePath = path.join(ROOT_DIRECTORY, '.env');
if (existsSync(envFilePath)) process.loadEnvFile(envFilePath);

/** Returns the address of `databaseName` on the PostgreSQL server of `DATABASE_URL`. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.username ||= process.env.PGUSER ?? userInfo().username;
  url.pathname = databaseName;
  return url.href;
}
