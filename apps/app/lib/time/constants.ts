export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Deadlines and appointments are in this zone, wherever the device is. */
export const DANISH_TIME_ZONE = "Europe/Copenhagen";
