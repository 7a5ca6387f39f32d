import { runProgram } from './runProgram';

const TARGET_LOUDNESS_LUFS = -16;
const SENTENCE_GAP_S = 0.55;
// Bluetooth links cut the start of a sound.
const LEAD_IN_MS = 200;
const TRIM_START = 'silenceremove=start_periods=1:start_threshold=-50dB';
const TRIM_BOTH_ENDS = `${TRIM_START},areverse,${TRIM_START},areverse`;

function runFfmpeg(ffmpegArguments: string[]): string {
  return runProgram('ffmpeg', ['-hide_banner', '-y', ...ffmpegArguments]);
}

function joinParts(partPaths: string[], outputPath: string): void {
  const partFilters = partPaths.map((_, index) => {
    const gapS = index < partPaths.length - 1 ? SENTENCE_GAP_S : 0.1;
    return `[${index}]aformat=r=24000:cl=mono,${TRIM_BOTH_ENDS},apad=pad_dur=${gapS}[part${index}];`;
  });
  const partLabels = partPaths.map((_, index) => `[part${index}]`);
  const filter = [
    ...partFilters,
    ...partLabels,
    `concat=n=${partPaths.length}:v=0:a=1,adelay=${LEAD_IN_MS},highpass=f=80,acompressor=ratio=2`,
  ].join('');
  runFfmpeg([
    ...partPaths.flatMap(path => ['-i', path]),
    ...['-filter_complex', filter, outputPath],
  ]);
}

function measureLoudnessLufs(path: string): number {
  const report = runFfmpeg([
    ...['-i', path, '-af', 'loudnorm=print_format=json'],
    ...['-f', 'null', '-'],
  ]);
  return Number(/"input_i" : "(.+)"/.exec(report)?.[1]);
}

/** Joins `partPaths` with pauses and writes a loudness-normalised mono MP3. */
export function masterClip(partPaths: string[], outputPath: string): void {
  const joinedPath = `${outputPath}.wav`;
  joinParts(partPaths, joinedPath);
  const gainDb = TARGET_LOUDNESS_LUFS - measureLoudnessLufs(joinedPath);
  if (!Number.isFinite(gainDb)) {
    throw new Error(`${partPaths.join(', ')} is silent.`);
  }
  runFfmpeg([
    ...['-i', joinedPath],
    ...['-af', `volume=${gainDb}dB,alimiter=limit=0.84:level=disabled`],
    // Without tags, the file is constant-bit-rate frames alone and is reproducible.
    ...['-b:a', '48k', '-write_xing', '0', '-id3v2_version', '0', outputPath],
  ]);
}

export function measureDurationMs(path: string): number {
  const durationS = runProgram('ffprobe', [
    ...['-v', 'error', '-show_entries', 'format=duration'],
    ...['-of', 'csv=p=0', path],
  ]);
  return Math.round(Number(durationS) * 1000);
}
