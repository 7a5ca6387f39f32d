import type { CancelTimer } from '../../../platform/device/Clock';
import type { LocationProvider } from '../../../platform/location/LocationProvider';
import type { Route } from '../../../shared/api/types';
import type { Unsubscribe } from '../../../shared/types/subscription';
import {
  createDriveState,
  type DriveOptions,
} from '../engine/createDriveState';
import { reduceDriveState } from '../engine/reduceDriveState';
import type {
  DriveEffect,
  DriveInput,
  DriveState,
  RerouteRequest,
} from '../engine/types';
import type { AudioOutput, AudioPlatform } from './AudioOutput';

/** A trigger fires at most this late. */
export const TICK_INTERVAL_MS = 500;

interface SessionConfig {
  platform: AudioPlatform;
  audioOutput: AudioOutput;
  locationProvider: LocationProvider;
  options: Omit<DriveOptions, 'timeMs'>;
  /** Absent when the vehicle cannot leave the route, as in a simulation. */
  requestRoute?: (request: RerouteRequest) => Promise<Route>;
  /** Not called for a tick that changes nothing visible, nor after the arrival. */
  onChange: (state: DriveState) => void;
  onArrival: () => void;
  /** Called once, when the session has stopped or has finished speaking after the arrival. */
  onClose?: () => void;
}

/** Feeds the engine its events and runs its effects. It needs no screen. */
export class GuidanceSession {
  state: DriveState;
  private isClosed = false;
  private lastClockTimeMs: number;
  private cancelTick: CancelTimer | null = null;
  private subscriptions: Unsubscribe[] = [];

  constructor(private readonly config: SessionConfig) {
    const timeMs = config.platform.clock.getTimeMs();
    this.lastClockTimeMs = timeMs;
    this.state = createDriveState({ ...config.options, timeMs });
  }

  start(): void {
    const { locationProvider, platform } = this.config;
    this.subscriptions = [
      locationProvider.subscribe(fix =>
        this.dispatch({ type: 'location_fix', fix }),
      ),
      platform.audioFocus.subscribeToInterruptions(phase =>
        this.dispatch({ type: 'audio_interruption', phase }),
      ),
    ];
    this.scheduleTick();
  }

  close(): void {
    if (this.isClosed) {
      return;
    }
    this.isClosed = true;
    this.cancelTick?.();
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.config.audioOutput.stop();
    this.config.audioOutput.releaseFocus();
    this.config.onClose?.();
  }

  dispatch(input: DriveInput): void {
    if (this.isClosed) {
      return;
    }
    const previous = this.state;
    const { state, effects } = reduceDriveState(previous, {
      ...input,
      timestampMs: this.readEngineTimeMs(),
    });
    this.state = state;
    effects.forEach(effect => this.runEffect(effect));
    const isIdleTick = input.type === 'tick' && !state.isGpsLost;
    if (!isIdleTick && !previous.hasArrived) {
      this.config.onChange(state);
    }
    if (state.hasArrived && !state.audio.current) {
      this.close();
    }
  }

  /** The engine's time never runs backwards, even if the phone's clock is changed. */
  private readEngineTimeMs(): number {
    const clockTimeMs = this.config.platform.clock.getTimeMs();
    const elapsedMs = Math.max(0, clockTimeMs - this.lastClockTimeMs);
    this.lastClockTimeMs = clockTimeMs;
    return this.state.timeMs + elapsedMs;
  }

  private scheduleTick(): void {
    this.cancelTick = this.config.platform.clock.setTimeout(() => {
      this.scheduleTick();
      this.dispatch({ type: 'tick' });
    }, TICK_INTERVAL_MS);
  }

  private runEffect(effect: DriveEffect): void {
    const { audioOutput, onArrival } = this.config;
    switch (effect.type) {
      case 'play_audio':
        audioOutput.play(effect.item).then(result =>
          this.dispatch({
            type: 'audio_finished',
            audioId: effect.audioId,
            result,
          }),
        );
        return;
      case 'stop_audio':
        return audioOutput.stop();
      case 'release_audio_focus':
        return audioOutput.releaseFocus();
      case 'request_route':
        this.fetchRoute(effect.request);
        return;
      case 'route_applied':
        return this.recordReroute('applied');
      case 'arrived':
        return onArrival();
    }
  }

  private async fetchRoute(request: RerouteRequest): Promise<void> {
    const { requestRoute } = this.config;
    if (!requestRoute) {
      return;
    }
    this.recordReroute('requested');
    try {
      const route = await requestRoute(request);
      this.dispatch({ type: 'route_received', requestId: request.id, route });
    } catch {
      // The engine retries whatever the cause, including a reply that is not a route.
      this.recordReroute('failed');
      this.dispatch({ type: 'route_failed', requestId: request.id });
    }
  }

  private recordReroute(outcome: 'requested' | 'applied' | 'failed'): void {
    this.config.platform.crashReporter.addBreadcrumb({
      category: 'reroute',
      outcome,
    });
  }
}
