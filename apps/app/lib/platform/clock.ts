export interface Clock {
  /** Milliseconds since the Unix epoch. The user can set this clock. */
  getWallTime(): number;
  /**
   * Milliseconds since an arbitrary origin in this process. It never goes
   * back, but it may pause while the device sleeps.
   */
  getMonotonicTime(): number;
}
