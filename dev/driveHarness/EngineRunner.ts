import { TICK_INTERVAL_MS } from '../../src/features/drive/controller/GuidanceSession';
import {
  createDriveState,
  type DriveOptions,
} from '../../src/features/drive/engine/createDriveState';
import { indexRoute } from '../../src/features/drive/engine/indexedRoute';
import { reduceDriveState } from '../../src/features/drive/engine/reduceDriveState';
import { getManeuverDistanceM } from '../../src/features/drive/engine/selectors';
import type {
  AudioItem,
  Direction,
  DriveEffect,
  DriveInput,
  DriveState,
  Prompt,
  RerouteRequest,
} from '../../src/features/drive/engine/types';
import { formatSpokenDirection } from '../../src/features/drive/text/spokenDirection';
import type { LocationFix } from '../../src/platform/location/LocationProvider';
import type { Route } from '../../src/shared/api/types';
import { getItem } from '../../src/shared/utils/getItem';
import { FREE_VOICE_ID, getPromptClips } from '../../src/shared/voices';

/** 150 words a minute. */
const SPEECH_MS_PER_WORD = 400;

export interface Utterance {
  item: AudioItem;
  kind: Direction['kind'] | Prompt['category'];
  text: string;
  startTimeMs: number;
  /** When it finished or was cut off. Until then, when it is expected to finish. */
  endTimeMs: number;
  isCutOff: boolean;
  maneuverIndex: number;
  maneuverDistanceM: number;
  /** The state in which it started. */
  state: DriveState;
}

/** Runs the engine synchronously, with ticks and audio of realistic length, and logs what is heard. */
export class EngineRunner {
  state: DriveState;
  isFocusHeld = false;
  readonly utterances: Utterance[] = [];
  readonly routeRequests: RerouteRequest[] = [];
  /** Each moment at which the engine decided that the vehicle had left the route. */
  readonly offRouteTimesMs: number[] = [];
  private playing: { audioId: number; utterance: Utterance } | null = null;
  private nextTickMs: number;

  constructor(route: Route, options: Partial<DriveOptions> = {}) {
    this.state = createDriveState({
      route: indexRoute(route),
      destination: getItem(route.steps, route.steps.length - 1).location,
      promptFrequency: 'normal',
      timeMs: 0,
      ...options,
    });
    this.nextTickMs = this.state.timeMs + TICK_INTERVAL_MS;
  }

  dispatch(input: DriveInput, timestampMs = this.state.timeMs): void {
    const { state, effects } = reduceDriveState(this.state, {
      ...input,
      timestampMs,
    });
    if (state.rerouting.request && !this.state.rerouting.request) {
      this.offRouteTimesMs.push(timestampMs);
    }
    this.state = state;
    effects.forEach(effect => this.runEffect(effect));
  }

  /** Delivers every tick and end of audio that falls before `timeMs`. */
  advanceTo(timeMs: number): void {
    for (;;) {
      const endTimeMs = this.playing?.utterance.endTimeMs ?? Infinity;
      if (Math.min(endTimeMs, this.nextTickMs) >= timeMs) {
        return;
      }
      if (this.playing && endTimeMs <= this.nextTickMs) {
        const { audioId } = this.playing;
        this.playing = null;
        this.dispatch(
          { type: 'audio_finished', audioId, result: 'finished' },
          endTimeMs,
        );
      } else {
        this.dispatch({ type: 'tick' }, this.nextTickMs);
        this.nextTickMs += TICK_INTERVAL_MS;
      }
    }
  }

  feedFixes(fixes: readonly LocationFix[]): this {
    for (const fix of fixes) {
      this.advanceTo(fix.timestampMs);
      this.dispatch({ type: 'location_fix', fix }, fix.timestampMs);
    }
    return this;
  }

  listUtterances(kind: Utterance['kind']): Utterance[] {
    return this.utterances.filter(utterance => utterance.kind === kind);
  }

  private runEffect(effect: DriveEffect): void {
    if (effect.type === 'play_audio') {
      const utterance = this.createUtterance(effect.item);
      this.utterances.push(utterance);
      this.playing = { audioId: effect.audioId, utterance };
      this.isFocusHeld = true;
    } else if (effect.type === 'stop_audio' && this.playing) {
      const { utterance } = this.playing;
      utterance.isCutOff = this.state.timeMs < utterance.endTimeMs;
      utterance.endTimeMs = this.state.timeMs;
      this.playing = null;
    } else if (effect.type === 'release_audio_focus') {
      this.isFocusHeld = false;
    } else if (effect.type === 'request_route') {
      this.routeRequests.push(effect.request);
    }
  }

  private createUtterance(item: AudioItem): Utterance {
    const { state } = this;
    const { kind, text, durationMs } = this.describeItem(item);
    return {
      item,
      kind,
      text,
      startTimeMs: state.timeMs,
      endTimeMs: state.timeMs + durationMs,
      isCutOff: false,
      maneuverIndex: state.approach.maneuverIndex,
      maneuverDistanceM: getManeuverDistanceM(state),
      state,
    };
  }

  private describeItem(item: AudioItem) {
    if (item.type === 'direction') {
      const text = formatSpokenDirection(item.direction);
      const durationMs = text.split(' ').length * SPEECH_MS_PER_WORD;
      return { kind: item.direction.kind, text, durationMs };
    }
    const { category, variant } = item.prompt;
    const clips = getPromptClips(FREE_VOICE_ID, category, variant);
    const index = this.listUtterances(category).length % clips.length;
    const { text, duration_ms: durationMs } = getItem(clips, index);
    return { kind: category, text, durationMs };
  }
}
