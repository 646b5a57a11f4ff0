import { liveMessageSchema } from '@/schema/api.schema';
import type { LiveListener } from '@/types/backend.types';
import type { Unsubscribe } from '@/types/device.types';
import { reportError } from '@/utils/report-error';

const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 60_000;

/** A connection that closes sooner counts as a failure: some proxies accept and then drop one. */
const STABLE_CONNECTION_MS = 10_000;

/** Exponential backoff with jitter, so that phones do not reconnect together after a restart. */
function getReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** Keeps a WebSocket to `url` open until the returned function is called. */
export function openLiveSocket(url: string, listener: LiveListener): Unsubscribe {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function handleMessage({ data }: MessageEvent<string>): void {
    try {
      listener.onMessage(liveMessageSchema.validateSync(JSON.parse(data), { strict: true }));
    } catch (error) {
      reportError('handle live message', error);
    }
  }

  function connectSocket(): void {
    let openedAtMs: number | null = null;
    socket = new WebSocket(url);
    socket.onmessage = handleMessage;
    socket.onopen = () => {
      openedAtMs = Date.now();
      listener.onOpen();
    };
    socket.onclose = () => {
      if (openedAtMs !== null && Date.now() - openedAtMs >= STABLE_CONNECTION_MS) failureCount = 0;
      reconnectTimer = setTimeout(connectSocket, getReconnectDelayMs(failureCount));
      failureCount += 1;
    };
  }

  connectSocket();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
