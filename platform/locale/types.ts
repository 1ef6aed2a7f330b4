export interface DeviceLocale {
  /** The ISO 3166 code in the device's language settings, if there is one. */
  country(): string | null;
}
