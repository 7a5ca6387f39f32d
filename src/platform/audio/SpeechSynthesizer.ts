import type { PlaybackResult } from './AudioPlayer';

export interface SpeechSynthesizer {
  /** Speaks plain text in en-GB, stopping any other utterance. Always resolves. */
  speak(text: string): Promise<PlaybackResult>;
  stop(): void;
}
