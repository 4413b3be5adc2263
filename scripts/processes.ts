import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';

import { BACKEND_DIRECTORY } from './environment';

type Variables = Record<string, string>;

// Nothing here needs Expo's servers, and without these it fails when it cannot reach them.
const EXPO_OFFLINE_VARIABLES = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export function spawnCargo(args: string[], variables: Variables = {}): ChildProcess {
  return spawn('cargo', args, {
    cwd: BACKEND_DIRECTORY,
    env: { ...process.env, ...variables },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

export function spawnDevServer(variables: Variables = {}): ChildProcess {
  return spawnCargo(['run', '--locked', '--example', 'dev-server'], variables);
}

export function spawnExpo(
  projectDirectory: string,
  args: string[],
  variables: Variables = {},
): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: projectDirectory,
    env: { ...EXPO_OFFLINE_VARIABLES, ...process.env, ...variables },
    stdio: 'inherit',
  });
}

export async function waitForSuccess(child: ChildProcess): Promise<void> {
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) throw new Error(`${child.spawnargs.join(' ')} failed: exitCode=${exitCode}`);
}

/** Runs a script's main function, and reports its failure in one line. */
export function runScript(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  });
}
