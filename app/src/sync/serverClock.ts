import { getCollection } from './localStore';
import type { LocalStore } from './types';

interface ServerClock {
  getServerTime(): number;
  recordServerTime(serverTime: number): void;
}

const CLOCK_KEY = 'server';

/** The Date header has a resolution of one second, so a smaller difference is noise. */
const CLOCK_TOLERANCE_MS = 2000;

/** Tracks the offset between the server's clock and the device's, and stores it for offline starts. */
export function createServerClock(
  store: LocalStore,
  getDeviceTime: () => number,
  reportError: (error: unknown) => void,
): ServerClock {
  let offsetMs = getCollection(store.getState(), 'clock').get(CLOCK_KEY)?.offsetMs ?? 0;
  return {
    getServerTime: () => getDeviceTime() + offsetMs,
    recordServerTime(serverTime) {
      const measuredOffsetMs = serverTime - getDeviceTime();
      if (Math.abs(measuredOffsetMs - offsetMs) >= CLOCK_TOLERANCE_MS) {
        offsetMs = measuredOffsetMs;
        store.write(() => [{ collection: 'clock', key: CLOCK_KEY, value: { offsetMs } }]).catch(reportError);
      }
    },
  };
}
