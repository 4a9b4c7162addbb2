export interface SplashScreen {
  /** Keeps the splash screen up until `hide`. `registerApp` calls it. */
  hold(): void;
  hide(): void;
}
