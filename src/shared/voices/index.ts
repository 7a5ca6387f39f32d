import clipDurations from './clipDurations.json';
import script from './script.json';
import voices from './voices.json';

export type VoiceId = 'willow' | 'glen' | 'meadow' | 'cedar';

export interface Voice {
  id: VoiceId;
  name: string;
  accent: string;
  premium: boolean;
  clip_pack_version: number;
}

export type PromptCategory =
  | 'start'
  | 'junction'
  | 'manoeuvre_done'
  | 'reroute'
  | 'offline'
  | 'quiet_checkin'
  | 'motorway_join'
  | 'motorway_cruise'
  | 'motorway_exit'
  | 'arrival'
  | 'preview';

export type PromptVariant =
  | 'left'
  | 'right'
  | 'ahead'
  | 'roundabout'
  | 'mini_roundabout'
  | 'junction'
  | 'motorway_exit';

export interface PromptClip {
  id: string;
  voice_id: VoiceId;
  category: PromptCategory;
  variant: PromptVariant | null;
  text: string;
  audio_file: string;
  duration_ms: number;
}

type ScriptLine = Pick<PromptClip, 'id' | 'category' | 'variant' | 'text'>;

export const VOICES = voices as readonly Voice[];
export const FREE_VOICE_ID: VoiceId = 'willow';

const durationsMsByFile: Record<string, number> = clipDurations;

function createClip(voiceId: VoiceId, line: ScriptLine): PromptClip {
  const audioFile = `${voiceId}_${line.id}.mp3`;
  const durationMs = durationsMsByFile[audioFile];
  if (durationMs === undefined) {
    throw new Error(`${audioFile} has no duration. Run "npm run voices".`);
  }
  return {
    ...line,
    voice_id: voiceId,
    audio_file: audioFile,
    duration_ms: durationMs,
  };
}

export const PROMPT_CLIPS: readonly PromptClip[] = VOICES.flatMap(voice =>
  (script as ScriptLine[]).map(line => createClip(voice.id, line)),
);

export function getPromptClips(
  voiceId: VoiceId,
  category: PromptCategory,
  variant: PromptVariant | null = null,
): PromptClip[] {
  return PROMPT_CLIPS.filter(
    clip =>
      clip.voice_id === voiceId &&
      clip.category === category &&
      clip.variant === variant,
  );
}

export function getPreviewClip(voiceId: VoiceId): PromptClip {
  const [clip] = getPromptClips(voiceId, 'preview');
  if (!clip) {
    throw new Error(`Voice ${voiceId} has no preview clip.`);
  }
  return clip;
}
