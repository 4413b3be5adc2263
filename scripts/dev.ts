import { networkInterfaces } from 'node:os';

import { MOBILE_DEV_DIRECTORY } from './environment';
import { runScript, spawnDevServer, spawnExpo, waitForSuccess } from './processes';

const METRO_PORT = 8081;

function listPhoneUrls(): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => `http://${address}:${METRO_PORT}`);
}

runScript(async () => {
  console.log(
    'Starting the server and the app. The first start compiles the server for several minutes.',
  );
  console.log(`In a browser, open http://localhost:${METRO_PORT}`);
  for (const url of listPhoneUrls()) console.log(`In a phone's development build, open ${url}`);

  const expoArguments = ['start', '--dev-client', '--scheme', 'lamella', ...process.argv.slice(2)];
  const children = [spawnDevServer(), spawnExpo(MOBILE_DEV_DIRECTORY, expoArguments)];
  const interruption = new Promise((resolve) =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve),
  );

  try {
    await Promise.race([interruption, ...children.map(waitForSuccess)]);
  } finally {
    children.forEach((child) => child.kill('SIGINT'));
  }
});
