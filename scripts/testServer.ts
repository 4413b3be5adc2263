import { recreateDatabase } from './database';
import { runScript, spawnCargo, waitForSuccess } from './processes';

runScript(async () => {
  // SQLx creates one database for each test and keeps their list in this one.
  const variables = { DATABASE_URL: await recreateDatabase('lamella_test') };
  await waitForSuccess(spawnCargo(['test', '--locked', ...process.argv.slice(2)], variables));
});
