import { toCalendarDate } from "@/domain/time";

const MILLISECONDS_PER_DAY = 86_400_000;

/** Returns local noon of a `YYYY-MM-DD` day, which no offset change moves. */
export function parseCalendarDate(calendarDate: string): Date {
  return new Date(`${calendarDate}T12:00:00`);
}

export function getToday(): string {
  return toCalendarDate(new Date());
}

export function addDays(calendarDate: string, dayCount: number): string {
  const date = parseCalendarDate(calendarDate);
  date.setDate(date.getDate() + dayCount);
  return toCalendarDate(date);
}

/** The number of days from `startDay` to `endDay`; negative if it is earlier. */
export function countDays(startDay: string, endDay: string): number {
  return (Date.parse(endDay) - Date.parse(startDay)) / MILLISECONDS_PER_DAY;
}
