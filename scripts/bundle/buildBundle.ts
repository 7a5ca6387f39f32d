import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join, relative } from 'node:path';

const HERMESC_PATHS: Record<string, string> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
};

interface Bundle {
  /** Every module in the bundle, relative to the project's root. */
  sourcePaths: string[];
  /** Null on a machine that the Hermes compiler is not published for. */
  bytecodeSizeBytes: number | null;
}

export function runReactNativeCli(args: string[]): void {
  execFileSync('npx', ['--no', 'react-native', ...args], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function compileBytecode(bundlePath: string): number | null {
  const hermescPath = HERMESC_PATHS[`${process.platform}-${process.arch}`];
  if (!hermescPath) {
    return null;
  }
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(join('node_modules/hermes-compiler/hermesc', hermescPath), [
    ...['-emit-binary', '-O', '-w'],
    ...['-out', bytecodePath, bundlePath],
  ]);
  return statSync(bytecodePath).size;
}

/** Unminified, as in a release build with Hermes. */
export function buildBundle(
  platform: 'ios' | 'android',
  outputDirectory: string,
): Bundle {
  const bundlePath = join(outputDirectory, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--assets-dest=${outputDirectory}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return {
    sourcePaths: sourceMap.sources.map(source => relative('.', source)),
    bytecodeSizeBytes: compileBytecode(bundlePath),
  };
}
