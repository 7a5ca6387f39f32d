import type { LocationFix } from '../../../platform/location/LocationProvider';
import { advanceApproach, restartApproach } from './approach';
import { detectArrival } from './arrival';
import { detectGpsLoss, recordSignal } from './gpsSignal';
import { trackExit } from './highSpeedExit';
import { filterFix } from './motion';
import {
  expireAudio,
  finishAudio,
  interruptAudio,
  setMuted,
  startDueAudio,
} from './playback';
import { updateCruiseInterval } from './prompts';
import {
  reactToDeviation,
  receiveRoute,
  recordRouteFailure,
  retryRouteRequest,
} from './rerouting';
import { addDrivenDistance } from './totals';
import { reduceTouchLock } from './touchLock';
import { createTracking, isFirstFixContradicted, trackFix } from './tracking';
import type { DriveEffect, DriveEvent, DriveState, Motion } from './types';

interface DriveTransition {
  state: DriveState;
  effects: DriveEffect[];
}

function applyMotion(
  state: DriveState,
  previous: Motion | null,
  motion: Motion,
): DriveState {
  let next: DriveState = {
    ...state,
    motion,
    outliers: null,
    touchLock: reduceTouchLock(
      state.touchLock,
      motion.fix.speedMps,
      state.timeMs,
    ),
    tracking: trackFix(state, previous, motion),
  };
  next = recordSignal(next, motion);
  next = { ...next, totals: addDrivenDistance(state, next, previous) };
  if (next.tracking.hasJoined && !state.tracking.hasJoined) {
    next = restartApproach(next);
  }
  next = advanceApproach(reactToDeviation(next, motion));
  return updateCruiseInterval(trackExit(state, next));
}

function applyFix(state: DriveState, fix: LocationFix): DriveState {
  const verdict = filterFix(state, fix);
  if (!verdict.isAccepted) {
    return { ...state, outliers: verdict.outliers };
  }
  const { motion, previous } = verdict;
  const { departure } = state.tracking;
  if (departure && isFirstFixContradicted(state, previous, motion)) {
    const tracking = createTracking(departure.progressM);
    return applyMotion(restartApproach({ ...state, tracking }), null, motion);
  }
  const next = applyMotion(state, previous, motion);
  // An arrival cannot be undone, so it needs a fix that continues from another.
  return previous ? detectArrival(next) : next;
}

function applyEvent(state: DriveState, event: DriveEvent): DriveState {
  switch (event.type) {
    case 'location_fix':
      return state.hasArrived ? state : applyFix(state, event.fix);
    case 'tick':
      return retryRouteRequest(detectGpsLoss(expireAudio(state)));
    case 'route_received':
      return receiveRoute(state, event.requestId, event.route);
    case 'route_failed':
      return recordRouteFailure(state, event.requestId);
    case 'audio_finished':
      return finishAudio(state, event.audioId, event.result);
    case 'audio_interruption':
      return interruptAudio(state, event.phase);
    case 'mute_changed':
      return setMuted(state, event.isMuted);
  }
}

/** Effects follow from the change of state, so no path can forget to release the audio focus. */
function listEffects(before: DriveState, after: DriveState): DriveEffect[] {
  const effects: DriveEffect[] = [];
  const stopped = before.audio.current;
  const started = after.audio.current;
  if (stopped !== started) {
    if (stopped) {
      effects.push({ type: 'stop_audio' });
    }
    effects.push(
      started
        ? { type: 'play_audio', audioId: started.id, item: started.item }
        : { type: 'release_audio_focus' },
    );
  }
  const { request } = after.rerouting;
  if (request && request !== before.rerouting.request) {
    effects.push({ type: 'request_route', request });
  }
  if (after.route !== before.route) {
    effects.push({ type: 'route_applied' });
  }
  if (after.hasArrived && !before.hasArrived) {
    effects.push({ type: 'arrived' });
  }
  return effects;
}

/** The whole of guidance as a pure function. It reads no clock and performs no I/O. */
export function reduceDriveState(
  state: DriveState,
  event: DriveEvent,
): DriveTransition {
  const next = startDueAudio(
    applyEvent({ ...state, timeMs: event.timestampMs }, event),
  );
  return { state: next, effects: listEffects(state, next) };
}
