import { z } from 'zod';

import { calculateBackoffMs } from './retryLoop';

const SESSION_ENDED_CLOSE_CODE = 4401;
/** A connection that closes sooner counts as a failure, so a flapping server gets backoff. */
const STABLE_CONNECTION_MS = 10_000;

const messageSchema = z.object({
  type: z.enum(['authenticated', 'content_changed', 'records_changed', 'entitlement_changed']),
  version: z.number().optional(),
});

export type ServerEvent = z.infer<typeof messageSchema> | { type: 'connected' | 'session_ended' };

/** Returns `undefined` for a message that this app version does not know. */
function parseMessage(data: unknown): ServerEvent | undefined {
  try {
    return messageSchema.parse(JSON.parse(String(data)));
  } catch {
    return undefined;
  }
}

/** Keeps a socket to `GET /events` open, reconnecting with backoff. Returns the function that closes it. */
export function subscribeToServerEvents(
  httpUrl: string,
  token: string | undefined,
  listener: (event: ServerEvent) => void,
): () => void {
  let socket: WebSocket;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function openSocket(): void {
    let openedAt = Infinity;
    socket = new WebSocket(httpUrl.replace(/^http/, 'ws'));
    socket.onopen = () => {
      openedAt = Date.now();
      // Sent as a message because URLs are logged by proxies.
      if (token !== undefined) socket.send(JSON.stringify({ type: 'authenticate', token }));
      listener({ type: 'connected' });
    };
    socket.onmessage = ({ data }) => {
      const event = parseMessage(data);
      if (event) listener(event);
    };
    socket.onclose = ({ code }) => {
      failureCount = Date.now() - openedAt >= STABLE_CONNECTION_MS ? 1 : failureCount + 1;
      timer = setTimeout(openSocket, calculateBackoffMs(failureCount));
      if (code === SESSION_ENDED_CLOSE_CODE) listener({ type: 'session_ended' });
    };
  }

  openSocket();
  return () => {
    clearTimeout(timer);
    socket.onmessage = socket.onclose = null;
    // Android ignores `close` on a socket that is still connecting.
    socket.onopen = () => socket.close();
    socket.close();
  };
}
