import { restartApproach } from './approach';
import {
  canStartDirection,
  getPlayingPrompt,
  isSuspended,
  reduceAudioQueue,
} from './audioQueue';
import { recordDirection, selectDueDirection } from './directions';
import { recordPrompt, selectDuePrompt } from './prompts';
import type { AudioResult, Direction, DriveState } from './types';

function updateAudio(
  state: DriveState,
  command: Parameters<typeof reduceAudioQueue>[1],
): DriveState {
  return {
    ...state,
    audio: reduceAudioQueue(state.audio, command, state.timeMs),
  };
}

function speakDirection(state: DriveState, direction: Direction): DriveState {
  return updateAudio(recordDirection(state, direction), {
    type: 'play',
    item: { type: 'direction', direction },
  });
}

/** Starts whatever should be heard now: a direction, else a prompt, else a notice. */
export function startDueAudio(state: DriveState): DriveState {
  if (isSuspended(state.audio, state.timeMs)) {
    return state;
  }
  const direction = selectDueDirection(state);
  if (direction && canStartDirection(state.audio, direction)) {
    return speakDirection(state, direction);
  }
  if (state.audio.current) {
    return state;
  }
  const prompt = selectDuePrompt(state);
  if (prompt) {
    return updateAudio(recordPrompt(state, prompt), {
      type: 'play',
      item: { type: 'prompt', prompt },
    });
  }
  return state.pendingDirection
    ? speakDirection(state, state.pendingDirection)
    : state;
}

/** The driver may have missed anything during an interruption, so it ends with one fresh direction. */
export function interruptAudio(
  state: DriveState,
  phase: 'began' | 'ended',
): DriveState {
  return phase === 'began'
    ? restartApproach(updateAudio(state, { type: 'suspend' }))
    : updateAudio(state, { type: 'resume' });
}

export function finishAudio(
  state: DriveState,
  audioId: number,
  result: AudioResult,
): DriveState {
  if (state.audio.current?.id !== audioId) {
    return state;
  }
  const wasSilent = result === 'failed' || result === 'focus_refused';
  const promptCount =
    state.totals.promptCount -
    Number(wasSilent && getPlayingPrompt(state.audio) !== null);
  const finished = { ...state, totals: { ...state.totals, promptCount } };
  return result === 'focus_refused'
    ? interruptAudio(finished, 'began')
    : updateAudio(finished, { type: 'stop' });
}

export function expireAudio(state: DriveState): DriveState {
  const { current } = state.audio;
  return current && state.timeMs >= current.deadlineMs
    ? updateAudio(state, { type: 'stop' })
    : state;
}

export function setMuted(state: DriveState, isMuted: boolean): DriveState {
  return isMuted && getPlayingPrompt(state.audio)
    ? updateAudio({ ...state, isMuted }, { type: 'stop' })
    : { ...state, isMuted };
}
