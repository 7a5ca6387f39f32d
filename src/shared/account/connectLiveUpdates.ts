import { z } from 'zod';
import type { CancelTimer } from '../../platform/device/Clock';
import type { PlatformServices } from '../../platform/PlatformServices';
import type { UnauthorizedReason } from '../api/createApiClient';
import { getRetryDelayMs } from '../utils/getRetryDelayMs';
import { parseJson } from '../utils/parseJson';
import { RESOURCES, type Resource } from './accountQueries';

const UNAUTHORIZED_CLOSE_CODE = 4401;
const ACCOUNT_DELETED_CLOSE_CODE = 4410;

const messageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('changed'), resource: z.enum(RESOURCES) }),
]);

interface Options {
  platform: Pick<PlatformServices, 'apiBaseUrl' | 'createWebSocket' | 'clock'>;
  token: string;
  /** The server replays nothing, so any resource may have changed before this. */
  onReady(): void;
  onChange(resource: Resource): void;
  onUnauthorized(reason: UnauthorizedReason): void;
}

interface LiveUpdates {
  /** Replaces the socket now. One that dropped while the app was suspended still reports open. */
  reconnect(): void;
  disconnect(): void;
}

/** Listens for changes made on the account's other devices, and reconnects with backoff. */
export function connectLiveUpdates({
  platform,
  token,
  onReady,
  onChange,
  onUnauthorized,
}: Options): LiveUpdates {
  const url = `${platform.apiBaseUrl.replace(/^http/, 'ws')}/live-updates`;
  let socket: WebSocket | undefined;
  let cancelRetry: CancelTimer | undefined;
  let failureCount = 0;

  function handleMessage(text: string) {
    const message = parseJson(text, messageSchema);
    if (message?.type === 'ready') {
      failureCount = 0;
      onReady();
    } else if (message?.type === 'changed') {
      onChange(message.resource);
    }
  }

  function handleClose(code: number | undefined) {
    if (code === UNAUTHORIZED_CLOSE_CODE) {
      onUnauthorized('expired');
    } else if (code === ACCOUNT_DELETED_CLOSE_CODE) {
      onUnauthorized('account_deleted');
    } else {
      const delayMs = getRetryDelayMs(++failureCount);
      cancelRetry = platform.clock.setTimeout(openSocket, delayMs);
    }
  }

  function closeSocket() {
    cancelRetry?.();
    if (socket) {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
      socket = undefined;
    }
  }

  function openSocket() {
    closeSocket();
    socket = platform.createWebSocket(url);
    // The token goes in a message because URLs reach proxy logs.
    socket.onopen = () => socket?.send(JSON.stringify({ token }));
    socket.onmessage = event => handleMessage(String(event.data));
    socket.onclose = event => handleClose(event.code);
  }

  openSocket();
  return { reconnect: openSocket, disconnect: closeSocket };
}
