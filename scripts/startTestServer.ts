import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { recreateDatabase } from './database';
import { runScript, spawnDevServer, waitForSuccess } from './processes';

runScript(async () => {
  const [port] = process.argv.slice(2);
  const server = spawnDevServer({
    BIND_ADDRESS: `127.0.0.1:${port}`,
    DATABASE_URL: await recreateDatabase('lamella_e2e'),
    PHOTO_DIRECTORY: mkdtempSync(path.join(tmpdir(), 'lamella-photos-')),
    RATE_LIMIT_PER_MINUTE: '100000',
    RUST_LOG: 'error',
  });
  await waitForSuccess(server);
});
