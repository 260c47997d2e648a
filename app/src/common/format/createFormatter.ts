import type { TFunction } from "i18next";

import { toCalendarDate } from "@/domain/time";

import { addDays, getToday, parseCalendarDate } from "./calendarDate";

/** `day` is a `YYYY-MM-DD` calendar date; `timestamp` is an ISO instant. */
export interface Formatter {
  formatDate: (day: string) => string;
  formatDateRange: (startDay: string, endDay: string) => string;
  formatMonth: (day: string) => string;
  formatMonthAndYear: (day: string) => string;
  formatTime: (timestamp: string) => string;
  formatDateTime: (timestamp: string) => string;
  /** "today at 09:41", "yesterday at 17:02" or "3 Jan 2027 at 08:15". */
  formatRecentTime: (timestamp: string) => string;
}

export function createFormatter(locale: string, t: TFunction): Formatter {
  const createFormat = (options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(locale, options);
  const dateFormat = createFormat({
    day: "numeric",
    month: "short",
    year: "numeric",
  });
  const dayAndMonthFormat = createFormat({ day: "numeric", month: "short" });
  const monthFormat = createFormat({ month: "short" });
  const monthAndYearFormat = createFormat({ month: "short", year: "numeric" });
  const timeFormat = createFormat({ hour: "numeric", minute: "2-digit" });

  const formatDate = (day: string) => dateFormat.format(parseCalendarDate(day));
  const formatTime = (timestamp: string) =>
    timeFormat.format(new Date(timestamp));
  const formatDateTime = (timestamp: string) =>
    t("time.dateAt", {
      date: dateFormat.format(new Date(timestamp)),
      time: formatTime(timestamp),
    });

  return {
    formatDate,
    formatTime,
    formatDateTime,
    // Hermes has no Intl.DateTimeFormat.prototype.formatRange.
    formatDateRange(startDay, endDay) {
      if (startDay === endDay) return formatDate(startDay);
      const startDate = parseCalendarDate(startDay);
      const isSameYear =
        startDate.getFullYear() === parseCalendarDate(endDay).getFullYear();
      const startFormat = isSameYear ? dayAndMonthFormat : dateFormat;
      return `${startFormat.format(startDate)} – ${formatDate(endDay)}`;
    },
    formatMonth: (day) => monthFormat.format(parseCalendarDate(day)),
    formatMonthAndYear: (day) =>
      monthAndYearFormat.format(parseCalendarDate(day)),
    formatRecentTime(timestamp) {
      const day = toCalendarDate(new Date(timestamp));
      const time = formatTime(timestamp);
      if (day === getToday()) return t("time.todayAt", { time });
      if (day === addDays(getToday(), -1))
        return t("time.yesterdayAt", { time });
      return formatDateTime(timestamp);
    },
  };
}
