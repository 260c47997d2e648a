export interface DeviceInfo {
  /** The preferred locale as a BCP 47 tag, such as `es-MX`. */
  getLocale(): string;
  /** The first day of the week, from 1 for Sunday to 7 for Saturday. */
  getFirstWeekday(): number | null;
  getAppVersion(): string;
}
