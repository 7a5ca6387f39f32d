export type PlaybackResult = 'finished' | 'stopped' | 'failed';

export interface AudioPlayer {
  /**
   * Plays a bundled clip, stopping any other. Always resolves, even if the
   * device never reports the end of the clip.
   */
  play(audioFile: string, durationMs: number): Promise<PlaybackResult>;
  stop(): void;
}
