export interface DeviceInfo {
  /** The preferred locale as a BCP 47 tag, such as `es-MX`. */
  getLocale(): string;
  getAppVersion(): string;
}
