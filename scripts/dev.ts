import { MOBILE_DEV_DIRECTORY } from './environment';
import { runScript, spawnDevServer, spawnExpo, waitForSuccess } from './processes';

runScript(async () => {
  console.log(
    'Starting the server and the app. The first start compiles the server for several minutes.',
  );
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
