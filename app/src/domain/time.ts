import { assertRule } from "./RuleError";

/**
 * The timestamp of an edit: `timestamp`, or 1 ms after `previousTimestamp` if
 * that is later, so that an edit always follows the version it replaces.
 */
export function getEditTimestamp(
  timestamp: string,
  previousTimestamp: string | undefined,
): string {
  if (previousTimestamp === undefined || timestamp > previousTimestamp) {
    return timestamp;
  }
  return new Date(Date.parse(previousTimestamp) + 1).toISOString();
}

/** The day of `date` in the device's time zone, as `YYYY-MM-DD`. */
export function toCalendarDate(date: Date): string {
  const utcMidnight = Date.UTC(
    date.getFullYear(),
    date.getMonth(),
    date.getDate(),
  );
  return new Date(utcMidnight).toISOString().slice(0, 10);
}

export function assertCalendarDate(field: string, value: string): void {
  const time = Date.parse(`${value}T00:00:00.000Z`);
  assertRule(
    !Number.isNaN(time) && new Date(time).toISOString().slice(0, 10) === value,
    "invalid_dates",
    `${field} "${value}" is not a YYYY-MM-DD date`,
  );
}
