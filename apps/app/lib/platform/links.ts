export interface Links {
  /** Rejects if no app handles `url`, such as "tel:" on a tablet. */
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSystemSettings(): Promise<void>;
}
