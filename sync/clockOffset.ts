import type { JournalServer } from '@/domain/journal/journalServer';
import { MINUTE_MS, type Clock } from '@/domain/time/clock';

const MAX_MEASUREMENT_AGE_MS = 5 * MINUTE_MS;

/** Resolves to server time minus device time, in milliseconds. */
export type GetClockOffset = () => Promise<number>;

export function createClockOffsetCache(server: JournalServer, clock: Clock): GetClockOffset {
  let measurement: { deviceTimeMs: number; offsetMs: number } | null = null;

  return async () => {
    const startMs = clock.getTime();
    // The absolute age also expires the measurement when the device's clock is set back.
    if (!measurement || Math.abs(startMs - measurement.deviceTimeMs) > MAX_MEASUREMENT_AGE_MS) {
      const serverTimeMs = await server.getServerTime();
      const midpointMs = (startMs + clock.getTime()) / 2;
      measurement = { deviceTimeMs: startMs, offsetMs: Math.round(serverTimeMs - midpointMs) };
    }
    return measurement.offsetMs;
  };
}
