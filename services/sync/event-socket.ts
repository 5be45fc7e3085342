import type { Services, Socket } from '@/services/services';
import type { Change, Schemas } from '@/types/api';
import { getBackoffDelayMs } from '@/utils/backoff';

type Handlers = {
  /** The subscription is active. Changes before this moment were not reported. */
  onReady: () => void;
  onChange: (change: Change) => void;
  onUnauthorized: () => void;
};

type ServerMessage = { type: 'ready' } | Schemas['ChangeEvent'];

export type EventSocket = { connect: () => void; disconnect: () => void };

const UNAUTHORIZED_CLOSE_CODE = 4401;

/** The server's change events, over a WebSocket that reconnects by itself. */
export function createEventSocket(
  { apiUrl, openSocket }: Services,
  token: string,
  handlers: Handlers,
): EventSocket {
  let socket: Socket | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function handleMessage({ data }: MessageEvent<string>): void {
    const message: ServerMessage = JSON.parse(data);
    if (message.type === 'changed') handlers.onChange(message);
    if (message.type === 'ready') {
      failureCount = 0;
      handlers.onReady();
    }
  }

  function handleClose({ code }: CloseEvent): void {
    if (code === UNAUTHORIZED_CLOSE_CODE) return handlers.onUnauthorized();
    failureCount += 1;
    reconnectTimer = setTimeout(connect, getBackoffDelayMs(failureCount));
  }

  function connect(): void {
    disconnect();
    socket = openSocket(`${apiUrl.replace(/^http/, 'ws')}/events`);
    // The token goes in a message because URLs are written to access logs.
    socket.onopen = () => socket?.send(JSON.stringify({ token }));
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
  }

  function disconnect(): void {
    clearTimeout(reconnectTimer);
    if (socket) Object.assign(socket, { onopen: null, onmessage: null, onclose: null }).close();
    socket = undefined;
  }

  return { connect, disconnect };
}
