import { spawnSync } from 'node:child_process';

/** Runs a program to completion and returns everything that it printed. */
export function runProgram(
  program: string,
  programArguments: string[],
  input?: string,
): string {
  const result = spawnSync(program, programArguments, {
    encoding: 'utf8',
    input,
  });
  if (result.error) {
    throw new Error(`Cannot run ${program}. See docs/voices.md.`);
  }
  if (result.status !== 0) {
    const lastLine = result.stderr.trim().split('\n').at(-1);
    throw new Error(`${program} exited with ${result.status}: ${lastLine}`);
  }
  return result.stdout + result.stderr;
}
