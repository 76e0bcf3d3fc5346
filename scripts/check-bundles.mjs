// Exports the production bundles, and checks what they contain and how large they are.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const MAX_BYTECODE_BYTES = 6_000_000;
const TOOLING_SOURCE = /^\/?(dev|test|e2e|bench|scripts)\//;
// The Hermes compiler has no build for Linux on Arm.
const hasBytecode = !(process.platform === 'linux' && process.arch === 'arm64');

function checkBundle(platform) {
  const directory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const mapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  const { sources } = JSON.parse(readFileSync(join(directory, mapName), 'utf8'));
  const byteCount = statSync(join(directory, mapName.replace(/\.map$/, ''))).size;
  console.log(`${platform}: ${sources.length} modules, ${(byteCount / 1e6).toFixed(2)} MB`);

  // Proves that the paths have the form that TOOLING_SOURCE expects.
  if (!sources.some((source) => /^\/?lib\/platform\/billing\.ts$/.test(source))) {
    throw new Error(`The ${platform} bundle lacks lib/platform/billing.ts.`);
  }
  const toolingSources = sources.filter((source) => TOOLING_SOURCE.test(source));
  if (toolingSources.length > 0)
    throw new Error(`The ${platform} bundle holds ${toolingSources.join(', ')}.`);
  if (hasBytecode && byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(
      `The ${platform} bytecode has ${byteCount} bytes, over the limit of ${MAX_BYTECODE_BYTES}.`,
    );
  }
}

const exportArguments = [
  '--platform',
  'ios',
  '--platform',
  'android',
  '--source-maps',
  '--output-dir',
  OUTPUT_DIRECTORY,
];
execFileSync(
  'npx',
  ['expo', 'export', ...exportArguments, ...(hasBytecode ? [] : ['--no-bytecode'])],
  { stdio: ['ignore', 'ignore', 'inherit'] },
);
['ios', 'android'].forEach(checkBundle);
