// Rebuilds the clip packs from the script. See docs/voices.md.
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import type { VoiceId } from '../../src/shared/voices';
import script from '../../src/shared/voices/script.json';
import voices from '../../src/shared/voices/voices.json';
import { masterClip, measureDurationMs } from './mastering';
import { matchRecordings } from './recordings';
import { synthesizeSentences } from './synthesizers';

const CLIP_DIRECTORY = 'assets/voices/raw';
const DURATIONS_PATH = 'src/shared/voices/clipDurations.json';
const MAX_DURATION_MS = 7000;

function selectVoiceIds(voice?: string, recordings?: string): VoiceId[] {
  const voiceIds = voices.map(({ id }) => id as VoiceId);
  if (!voice && !recordings) {
    return voiceIds;
  }
  const voiceId = voiceIds.find(id => id === voice?.toLowerCase());
  if (!voiceId) {
    throw new Error(`--voice must be one of ${voiceIds.join(', ')}.`);
  }
  return [voiceId];
}

/** Returns the file names of the clips that it wrote to `buildDirectory`. */
function buildPack(
  voiceId: VoiceId,
  buildDirectory: string,
  recordingsDirectory?: string,
): string[] {
  const recordings = recordingsDirectory
    ? matchRecordings(
        script.map(line => line.id),
        fs.readdirSync(recordingsDirectory),
      )
    : null;
  return script.map(line => {
    const fileName = `${voiceId}_${line.id}.mp3`;
    const outputPath = join(buildDirectory, fileName);
    const recording = recordings?.get(line.id);
    const partPaths =
      recordingsDirectory && recording
        ? [join(recordingsDirectory, recording)]
        : synthesizeSentences(voiceId, line.text, outputPath);
    masterClip(partPaths, outputPath);
    return fileName;
  });
}

function validateDurations(buildDirectory: string, fileNames: string[]): void {
  const longClips = fileNames.filter(
    name => measureDurationMs(join(buildDirectory, name)) >= MAX_DURATION_MS,
  );
  if (longClips.length > 0) {
    throw new Error(
      `Clips must be under ${MAX_DURATION_MS} ms: ${longClips.join(', ')}`,
    );
  }
}

function installClips(
  voiceIds: VoiceId[],
  buildDirectory: string,
  fileNames: string[],
): void {
  for (const name of fs.readdirSync(CLIP_DIRECTORY)) {
    if (voiceIds.some(voiceId => name.startsWith(`${voiceId}_`))) {
      fs.rmSync(join(CLIP_DIRECTORY, name));
    }
  }
  for (const name of fileNames) {
    fs.copyFileSync(join(buildDirectory, name), join(CLIP_DIRECTORY, name));
  }
  const durations = fs
    .readdirSync(CLIP_DIRECTORY)
    .filter(name => name.endsWith('.mp3'))
    .sort()
    .map(name => [name, measureDurationMs(join(CLIP_DIRECTORY, name))]);
  fs.writeFileSync(
    DURATIONS_PATH,
    `${JSON.stringify(Object.fromEntries(durations), null, 2)}\n`,
  );
}

// Clips are built in a temporary directory, so that a failure leaves the committed packs untouched.
const temporaryDirectory = fs.mkdtempSync(join(tmpdir(), 'voice-packs-'));
try {
  const { values } = parseArgs({
    options: { voice: { type: 'string' }, recordings: { type: 'string' } },
  });
  const voiceIds = selectVoiceIds(values.voice, values.recordings);
  const fileNames = voiceIds.flatMap(voiceId => {
    console.log(`Building ${voiceId}`);
    return buildPack(voiceId, temporaryDirectory, values.recordings);
  });
  validateDurations(temporaryDirectory, fileNames);
  installClips(voiceIds, temporaryDirectory, fileNames);
  console.log(`Wrote ${fileNames.length} clips to ${CLIP_DIRECTORY}`);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
} finally {
  fs.rmSync(temporaryDirectory, { recursive: true });
}
