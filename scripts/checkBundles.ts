// The native checks that need no mobile SDK. Their output goes to build/phone.
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../package.json';

const PLATFORMS = ['android', 'ios'] as const;
type PlatformName = (typeof PLATFORMS)[number];

const MAX_BYTECODE_BYTES = 5_000_000;
const OUTPUT_DIRECTORY = 'build/phone';
const FORBIDDEN_SOURCE_PATTERN = /^(dev|e2e|test)\/|\.test\.tsx?$/;

const HERMES_COMPILER = path.join(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

/** Returns the command's standard output. A failure throws, with the output in the error. */
function runCommand(command: string, ...args: string[]): string {
  return execFileSync(command, args, { encoding: 'utf8', stdio: 'pipe' });
}

function reportCheck(hasPassed: boolean, description: string) {
  console.log(`${hasPassed ? 'ok  ' : 'FAIL'} ${description}`);
  if (!hasPassed) {
    process.exitCode = 1;
  }
}

function checkReleaseBundle(platform: PlatformName) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  // As in Gradle and Xcode: Hermes takes an unminified bundle, and writes debug information to a separate map.
  runCommand(
    'npx',
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  );
  runCommand(
    HERMES_COMPILER,
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  );

  const { size } = statSync(bytecodePath);
  reportCheck(
    size <= MAX_BYTECODE_BYTES,
    `${platform}: ${size} bytes of bytecode, limit ${MAX_BYTECODE_BYTES}`,
  );

  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  const sources = sourceMap.sources.map(source => path.relative('.', source));
  const forbidden = sources.filter(source =>
    FORBIDDEN_SOURCE_PATTERN.test(source),
  );
  reportCheck(
    sources.includes('src/App.tsx') && forbidden.length === 0,
    `${platform}: holds the app and no dev or test code ${forbidden.join(' ')}`,
  );
}

function checkAutolinking() {
  const config: {
    dependencies: Record<string, { platforms: Record<PlatformName, unknown> }>;
  } = JSON.parse(runCommand('npx', 'react-native', 'config'));
  const nativePackages = Object.keys(dependencies).filter(name =>
    existsSync(`node_modules/${name}/android/build.gradle`),
  );
  for (const platform of PLATFORMS) {
    const unlinked = nativePackages.filter(
      name => !config.dependencies[name]?.platforms[platform],
    );
    reportCheck(
      unlinked.length === 0,
      `${platform}: autolinks ${nativePackages.length} native packages ${unlinked.join(' ')}`,
    );
  }
}

function checkCodegen(platform: PlatformName) {
  const output = runCommand(
    'node',
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${OUTPUT_DIRECTORY}/codegen`,
  );
  reportCheck(output.includes('Done.'), `${platform}: codegen completes`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkAutolinking();
for (const platform of PLATFORMS) {
  checkCodegen(platform);
  checkReleaseBundle(platform);
}
