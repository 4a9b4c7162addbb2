import type { ComponentType } from "react";

import type { AppSettings } from "./appSettings";
import type { AppStateService } from "./appState";
import type { Biometrics } from "./biometrics";
import type { CacheStorage } from "./cacheStorage";
import type { CalendarService } from "./calendar";
import type { Clock } from "./clock";
import type { CrashReporter } from "./crashReporter";
import type { CryptoService } from "./crypto";
import type { DeviceInfo } from "./deviceInfo";
import type { FileStorage } from "./fileStorage";
import type { FileTransfer } from "./fileTransfer";
import type { Haptics } from "./haptics";
import type { Links } from "./links";
import type { NetworkStatus } from "./networkStatus";
import type { PdfViewProps } from "./pdfView";
import type { Pickers } from "./pickers";
import type { PushService } from "./pushService";
import type { ScreenReader } from "./screenReader";
import type { SecureStorage } from "./secureStorage";
import type { Sharing } from "./sharing";
import type { SignInBrowser } from "./signInBrowser";
import type { SplashScreen } from "./splashScreen";

/** Everything that needs a device. The entry point supplies it. */
export interface Services {
  settings: AppSettings;
  device: DeviceInfo;
  secureStorage: SecureStorage;
  cacheStorage: CacheStorage;
  crypto: CryptoService;
  biometrics: Biometrics;
  signInBrowser: SignInBrowser;
  network: NetworkStatus;
  appState: AppStateService;
  clock: Clock;
  push: PushService;
  calendar: CalendarService;
  pickers: Pickers;
  files: FileStorage;
  fileTransfer: FileTransfer;
  sharing: Sharing;
  links: Links;
  haptics: Haptics;
  screenReader: ScreenReader;
  crashReporter: CrashReporter;
  splashScreen: SplashScreen;
  PdfView: ComponentType<PdfViewProps>;
}
