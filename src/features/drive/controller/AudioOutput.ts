import type { PlatformServices } from '../../../platform/PlatformServices';
import { getItem } from '../../../shared/utils/getItem';
import {
  getPromptClips,
  type PromptClip,
  type VoiceId,
} from '../../../shared/voices';
import type { AudioItem, AudioResult, Prompt } from '../engine/types';
import { formatSpokenDirection } from '../text/spokenDirection';

export type AudioPlatform = Pick<
  PlatformServices,
  'audioFocus' | 'audioPlayer' | 'speechSynthesizer' | 'clock' | 'crashReporter'
>;

interface Playback {
  stopDevice?: () => void;
}

/** Plays one item at a time, holding the audio focus until `releaseFocus`. */
export class AudioOutput {
  private playback: Playback | null = null;
  private focusRequest: Promise<boolean> | null = null;
  private readonly nextClipIndexes = new Map<string, number>();

  constructor(
    private readonly platform: AudioPlatform,
    private readonly getVoiceId: () => VoiceId,
    private readonly showCaption: (text: string | null) => void,
  ) {}

  /** Never rejects. Resolves to `stopped` if `stop` or another `play` comes first. */
  async play(item: AudioItem): Promise<AudioResult> {
    this.stop();
    const playback: Playback = {};
    this.playback = playback;
    try {
      this.focusRequest ??= this.platform.audioFocus.request();
      const hasFocus = await this.focusRequest;
      if (this.playback !== playback) {
        // The system can grant the focus after it was released.
        if (!this.focusRequest) {
          this.platform.audioFocus.release();
        }
        return 'stopped';
      }
      return hasFocus
        ? await this.startDevice(item, playback)
        : 'focus_refused';
    } catch (error) {
      this.platform.crashReporter.captureError(error);
      return 'failed';
    } finally {
      if (this.playback === playback) {
        this.playback = null;
        this.showCaption(null);
      }
    }
  }

  /** For an item that outlives its session. */
  async playAndReleaseFocus(item: AudioItem): Promise<void> {
    await this.play(item);
    if (!this.playback) {
      this.releaseFocus();
    }
  }

  stop(): void {
    if (this.playback) {
      this.playback.stopDevice?.();
      this.playback = null;
      this.showCaption(null);
    }
  }

  releaseFocus(): void {
    if (this.focusRequest) {
      this.focusRequest = null;
      this.platform.audioFocus.release();
    }
  }

  private startDevice(
    item: AudioItem,
    playback: Playback,
  ): Promise<AudioResult> {
    const { audioPlayer, speechSynthesizer } = this.platform;
    if (item.type === 'direction') {
      playback.stopDevice = () => speechSynthesizer.stop();
      return speechSynthesizer.speak(formatSpokenDirection(item.direction));
    }
    const clip = this.takeNextClip(item.prompt);
    playback.stopDevice = () => audioPlayer.stop();
    this.showCaption(clip.text);
    return audioPlayer.play(clip.audio_file, clip.duration_ms);
  }

  /** Rotates through the wordings, from a start that differs between launches. */
  private takeNextClip({ category, variant }: Prompt): PromptClip {
    const clips = getPromptClips(this.getVoiceId(), category, variant);
    const key = `${category}:${variant}`;
    const index =
      this.nextClipIndexes.get(key) ??
      Math.floor(this.platform.clock.getTimeMs() / 1000);
    this.nextClipIndexes.set(key, index + 1);
    return getItem(clips, index % clips.length);
  }
}
