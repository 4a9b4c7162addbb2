export interface DeviceInfo {
  /** The model name, such as "iPhone 16". */
  name: string;
  platform: "ios" | "android";
  formFactor: "phone" | "tablet";
  /** The ISO 639 code of the first system language, such as "da". */
  getPreferredLanguage(): string;
  /** An IANA name that `Intl` accepts, such as "Europe/Copenhagen". */
  getTimeZone(): string;
}
