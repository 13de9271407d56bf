import { useEffect } from 'react';

import { useSessionStore } from '@/lib/session/sessionStore';

import { buildApiUrl, refreshSession } from './client';
import { useIsOnline } from './connectivity';
import type { Event } from './generated';
import { invalidateTopics } from './queryClient';

const RECONNECT_DELAY_MS = 5000;
const TOKEN_REJECTED_CLOSE_CODE = 1008;

/** Keeps a WebSocket open while signed in and online, and refetches the topics of each event. */
export function useLiveUpdates(): void {
  const accessToken = useSessionStore((state) => state.tokens?.access_token);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (accessToken && isOnline) return subscribeToEvents(accessToken);
  }, [accessToken, isOnline]);
}

function subscribeToEvents(accessToken: string): () => void {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function openSocket(): void {
    socket = new WebSocket(buildApiUrl('/events').replace(/^http/, 'ws'));
    // The token travels as a message because URLs end up in logs.
    socket.onopen = () => socket.send(accessToken);
    socket.onmessage = ({ data }) => {
      const event: Event = JSON.parse(data);
      void invalidateTopics(event.topics);
    };
    socket.onclose = ({ code }) => {
      // After a failed refresh the timer reconnects, and the next rejection refreshes again.
      if (code === TOKEN_REJECTED_CLOSE_CODE) refreshSession().catch(() => undefined);
      reconnectTimer = setTimeout(openSocket, RECONNECT_DELAY_MS);
    };
  }

  openSocket();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onclose = null;
    socket.close();
  };
}
