// Builds both release bundles and checks the native projects, without Xcode or the Android SDK.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildBundle, runReactNativeCli } from './buildBundle';
import { checkAndroidProject } from './checkAndroidProject';
import { checkBundleSources } from './checkBundleSources';
import { checkPermissions } from './checkPermissions';
import { checkSyntax } from './checkSyntax';
import { checkTurboModules } from './checkTurboModules';
import { checkXcodeProject } from './checkXcodeProject';
import { openProjectFiles } from './projectFiles';

function reportProblems(title: string, problems: string[]): void {
  console.log(`${problems.length === 0 ? 'ok  ' : 'FAIL'} ${title}`);
  for (const problem of problems) {
    console.error(`       ${problem}`);
    process.exitCode = 1;
  }
}

function runChecks(outputDirectory: string): void {
  const files = openProjectFiles('.');
  reportProblems('Swift, Kotlin and resource syntax', checkSyntax(files));
  reportProblems('Xcode project references', checkXcodeProject(files));
  reportProblems('Android project references', checkAndroidProject(files));
  reportProblems('Permissions', checkPermissions(files));

  runReactNativeCli(['codegen', `--outputPath=${outputDirectory}`]);
  reportProblems(
    'TurboModules match their specs',
    checkTurboModules(files, openProjectFiles(outputDirectory)),
  );

  for (const platform of ['ios', 'android'] as const) {
    const { sourcePaths, bytecodeSizeBytes } = buildBundle(
      platform,
      outputDirectory,
    );
    const bytecode =
      bytecodeSizeBytes === null
        ? `bytecode skipped: no hermesc for ${process.platform}-${process.arch}`
        : `${(bytecodeSizeBytes / 1e6).toFixed(1)} MB of bytecode`;
    reportProblems(
      `${platform} bundle (${sourcePaths.length} modules, ${bytecode})`,
      checkBundleSources(sourcePaths),
    );
  }
}

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'steadyway-bundle-'));
try {
  runChecks(temporaryDirectory);
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
