import { parse } from 'node:path';

const AUDIO_EXTENSIONS = ['.wav', '.flac', '.aif', '.aiff', '.mp3', '.m4a'];

/** "Junction Left-1.WAV" is the recording of `junction_left_1`. */
function getClipId(fileName: string): string | null {
  const { name, ext } = parse(fileName.toLowerCase());
  return AUDIO_EXTENSIONS.includes(ext)
    ? name.trim().replace(/[\s-]+/g, '_')
    : null;
}

/** Maps each clip id to its file name. Throws unless each has exactly one file. */
export function matchRecordings(
  clipIds: string[],
  fileNames: string[],
): Map<string, string> {
  const fileNamesByClipId = new Map<string, string>();
  const problems: string[] = [];
  for (const clipId of clipIds) {
    const [match, duplicate] = fileNames.filter(
      fileName => getClipId(fileName) === clipId,
    );
    if (!match) {
      problems.push(`${clipId} has no recording.`);
    } else if (duplicate) {
      problems.push(`${clipId} has two recordings: ${match} and ${duplicate}.`);
    } else {
      fileNamesByClipId.set(clipId, match);
    }
  }
  if (problems.length > 0) {
    throw new Error(problems.join('\n'));
  }
  return fileNamesByClipId;
}
