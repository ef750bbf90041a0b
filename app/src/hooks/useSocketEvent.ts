import type { ServerEventName, ServerEventPayloads } from '@shotline/core/realtime/events';
import { useEffect, useEffectEvent } from 'react';
import { useSyncEngine } from './useSyncEngine';

export function useSocketEvent<Name extends ServerEventName>(
  eventName: Name,
  listener: (payload: ServerEventPayloads[Name]) => void,
): void {
  const { socketClient } = useSyncEngine();
  const handleEvent = useEffectEvent(listener);
  useEffect(
    () => socketClient.subscribeToEvent(eventName, (payload) => handleEvent(payload)),
    [socketClient, eventName],
  );
}
