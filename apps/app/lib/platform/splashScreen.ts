export interface SplashScreen {
  /** Keeps the splash screen up until `hideScreen`. `registerApp` calls it. */
  preventAutoHide(): void;
  hideScreen(): void;
}
