import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { MOBILE_DIRECTORY } from './environment';
import { runScript, spawnExpo, waitForSuccess } from './processes';

const OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'dist');
const PLATFORMS = ['android', 'ios'];
const ENTRY_SOURCE = '/mobile/index.ts';
const DEV_SOURCE_PATTERN = /^\/mobile\/((dev|test|e2e|bench)\/|.*\.test\.tsx?$)/;

interface PlatformMetadata {
  bundle: string;
  assets: { path: string }[];
}

function readJson<T>(relativePath: string): T {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function formatSize(relativePaths: string[]): string {
  const byteCount = [...new Set(relativePaths)]
    .map((relativePath) => statSync(path.join(OUTPUT_DIRECTORY, relativePath)).size)
    .reduce((sum, size) => sum + size);
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

function checkBundle(platform: string, { bundle, assets }: PlatformMetadata): void {
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(
      `Source map lacks the entry point: platform=${platform}, expected=${ENTRY_SOURCE}`,
    );
  }
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  if (devSources.length > 0) {
    throw new Error(
      `Bundle has development code: platform=${platform}, sources=${devSources.join(', ')}`,
    );
  }
  const exportSize = formatSize([bundle, ...assets.map((asset) => asset.path)]);
  console.log(`${platform}: Hermes bundle ${formatSize([bundle])}, with assets ${exportSize}`);
}

runScript(async () => {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  await waitForSuccess(
    spawnExpo(MOBILE_DIRECTORY, ['export', '--source-maps', ...platformArguments]),
  );
  const { fileMetadata } = readJson<{ fileMetadata: Record<string, PlatformMetadata> }>(
    'metadata.json',
  );
  for (const [platform, metadata] of Object.entries(fileMetadata)) checkBundle(platform, metadata);
});
