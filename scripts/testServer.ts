import { runMaintenanceStatement } from './database';
import { getDatabaseUrl } from './environment';
import { runScript, spawnCargo, waitForSuccess } from './processes';

runScript(async () => {
  // Reports an unreachable PostgreSQL before the build. Each test then creates its own database.
  await runMaintenanceStatement('SELECT 1');
  const variables = { DATABASE_URL: getDatabaseUrl('postgres') };
  await waitForSuccess(spawnCargo(['test', '--locked', ...process.argv.slice(2)], variables));
});
