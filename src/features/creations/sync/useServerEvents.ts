import { createParser } from 'eventsource-parser';
import { useEffect, useEffectEvent } from 'react';

import { useApi, type Api } from '@/core/api/useApi';
import { useIsOnline } from '@/core/connectivity/connectivityStore';

const RECONNECT_DELAY_MS = 5000;

async function readEvents(api: Api, signal: AbortSignal, onEvent: () => void): Promise<void> {
  const { data: stream } = await api.GET('/events', { parseAs: 'stream', signal });
  if (!stream) return;
  // Events are not replayed, so one may have been missed while the stream was closed.
  onEvent();
  const parser = createParser({ onEvent });
  const decoder = new TextDecoder();
  const reader = stream.getReader();
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    parser.feed(decoder.decode(chunk.value, { stream: true }));
  }
}

/** Calls `onChange` whenever the server reports a change to the account. */
export function useServerEvents(onChange: () => void): void {
  const api = useApi();
  const isOnline = useIsOnline();
  const handleEvent = useEffectEvent(onChange);

  useEffect(() => {
    if (!isOnline) return;
    const controller = new AbortController();
    let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

    function scheduleReconnect() {
      if (!controller.signal.aborted) reconnectTimer = setTimeout(openStream, RECONNECT_DELAY_MS);
    }
    function openStream() {
      // Polling covers the time without a stream, so a failure is handled like a normal end.
      readEvents(api, controller.signal, () => handleEvent()).then(
        scheduleReconnect,
        scheduleReconnect,
      );
    }

    openStream();
    return () => {
      controller.abort();
      clearTimeout(reconnectTimer);
    };
  }, [api, isOnline]);
}
