import { toCalendarDate } from "@/domain/time";

const MILLISECONDS_PER_DAY = 86_400_000;

/** Returns the ISO timestamp `dayOffset` days from now. */
export function getTimestamp(dayOffset = 0): string {
  return new Date(Date.now() + dayOffset * MILLISECONDS_PER_DAY).toISOString();
}

/** Returns the local date `dayOffset` days from today, as YYYY-MM-DD. */
export function getCalendarDate(dayOffset = 0): string {
  return toCalendarDate(new Date(getTimestamp(dayOffset)));
}
