import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';

import { MOBILE_DEV_DIRECTORY } from './environment';
import { runScript, spawnExpo, waitForSuccess } from './processes';

runScript(async () => {
  const [port, apiUrl = ''] = process.argv.slice(2);
  const exportArguments = ['export', '--platform', 'web', '--no-minify'];
  await waitForSuccess(
    spawnExpo(MOBILE_DEV_DIRECTORY, exportArguments, { EXPO_PUBLIC_API_URL: apiUrl }),
  );
  createServer(sirv(path.join(MOBILE_DEV_DIRECTORY, 'dist'))).listen(Number(port), '127.0.0.1');
});
