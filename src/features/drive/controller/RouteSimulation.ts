import { i18n } from '../../../i18n';
import type { Unsubscribe } from '../../../shared/types/subscription';
import { showToast } from '../../../store/toastStore';
import { indexRoute, type IndexedRoute } from '../engine/indexedRoute';
import { findIndexAtOffset } from '../engine/routeLine';
import { EMPTY_TOTALS } from '../engine/totals';
import type { DriveState } from '../engine/types';
import { SimulatedLocationProvider } from '../simulation/SimulatedLocationProvider';
import {
  findSkipOffsetM,
  listApproachOffsetsM,
} from '../simulation/stressEventApproaches';
import { subscribeToDriving } from '../simulation/subscribeToDriving';
import type { DrivePlan } from '../types';
import type { SimulationView } from './DriveView';
import { GuidanceSession } from './GuidanceSession';
import { reuseIfEqual } from './presentDriveState';
import type { Run, RunContext } from './Run';

/** Long enough for the start prompt, and for the first direction to begin. */
const DEPARTURE_DELAY_MS = 7000;

/** Plays a route through the engine with a simulated position. It records nothing. */
export class RouteSimulation implements Run {
  private readonly route: IndexedRoute;
  private readonly approachOffsetsM: readonly number[];
  private readonly unsubscribeFromDriving: Unsubscribe;
  private vehicle: SimulatedLocationProvider;
  private session: GuidanceSession;
  private view: SimulationView | null = null;

  constructor(
    private readonly context: RunContext,
    private readonly plan: DrivePlan,
  ) {
    this.route = indexRoute(plan.route);
    this.approachOffsetsM = listApproachOffsetsM(this.route);
    this.vehicle = new SimulatedLocationProvider(
      this.route,
      context.platform.clock,
      { departureDelayMs: DEPARTURE_DELAY_MS },
    );
    this.session = this.startSession(false);
    this.unsubscribeFromDriving = subscribeToDriving(
      context.platform.locationProvider,
      () => this.endWithNotice(),
    );
  }

  skipToStressEvent(target: 'previous' | 'next'): void {
    const { tracking, isMuted, hasArrived } = this.session.state;
    const startOffsetM = findSkipOffsetM(
      this.approachOffsetsM,
      tracking.progressM,
      target,
    );
    if (startOffsetM === undefined || hasArrived) {
      return;
    }
    this.session.close();
    this.vehicle = new SimulatedLocationProvider(
      this.route,
      this.context.platform.clock,
      { startOffsetM },
    );
    this.session = this.startSession(isMuted, startOffsetM);
  }

  setPaused(isPaused: boolean): void {
    this.vehicle.isPaused = isPaused;
    this.presentState(this.session.state);
  }

  setMuted(isMuted: boolean): void {
    this.session.dispatch({ type: 'mute_changed', isMuted });
  }

  end(): void {
    this.suspend();
    this.context.onEnded();
  }

  suspend(): void {
    this.unsubscribeFromDriving();
    this.session.close();
  }

  /** A driver who has set off could take simulated directions for real ones. */
  private endWithNotice(): void {
    this.end();
    showToast(i18n.t('directions.spoken.notice.simulation_stopped'));
    this.context.audioOutput.playAndReleaseFocus({
      type: 'direction',
      direction: { kind: 'notice', notice: 'simulation_stopped' },
    });
  }

  private startSession(isMuted: boolean, progressM?: number): GuidanceSession {
    const { platform, account, audioOutput, onEnded } = this.context;
    const session = new GuidanceSession({
      platform,
      audioOutput,
      locationProvider: this.vehicle,
      options: {
        route: this.route,
        destination: this.plan.destination.point,
        promptFrequency: account.getProfile().prompt_frequency,
        isMuted,
        resumeFrom:
          progressM === undefined
            ? undefined
            : { progressM, totals: EMPTY_TOTALS },
      },
      onChange: state => this.presentState(state),
      onArrival: () => {
        this.unsubscribeFromDriving();
        onEnded();
      },
    });
    session.start();
    this.presentState(session.state);
    return session;
  }

  private presentState(state: DriveState): void {
    const { progressM } = state.tracking;
    const { stressEvents } = this.route;
    const index = findIndexAtOffset(stressEvents, progressM) + 1;
    const canSkipTo = (target: 'previous' | 'next') =>
      findSkipOffsetM(this.approachOffsetsM, progressM, target) !== undefined;
    this.view = reuseIfEqual(this.view, {
      stressEventIndex: index < stressEvents.length ? index : null,
      stressEventCount: stressEvents.length,
      canSkipToPrevious: canSkipTo('previous'),
      canSkipToNext: canSkipTo('next'),
      isPaused: this.vehicle.isPaused,
    });
    this.context.presentState(state, {
      simulation: this.view,
      isTouchLocked: false,
    });
  }
}
