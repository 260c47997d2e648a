import type { LocalStore } from "@/database/LocalStore";

const MAX_ROUND_TRIP_MS = 5000;

export interface TimedResponse<Response> {
  response: Response;
  /** The server's clock minus the device's. */
  clockOffsetMs: number;
}

/** A round trip of 5 s or more keeps the stored offset. */
export async function sendAndMeasureClock<
  Response extends { serverTime: string },
>(
  store: LocalStore,
  send: () => Promise<Response>,
): Promise<TimedResponse<Response>> {
  const sentAt = store.now();
  const response = await send();
  const roundTripMs = store.now() - sentAt;
  const isUsable = roundTripMs >= 0 && roundTripMs < MAX_ROUND_TRIP_MS;
  const clockOffsetMs = isUsable
    ? Math.round(Date.parse(response.serverTime) - sentAt - roundTripMs / 2)
    : store.getSyncState().clockOffsetMs;
  return { response, clockOffsetMs };
}
