import type { DeviceInfo } from "../../apps/app/lib/platform/deviceInfo";
import type { Services } from "../../apps/app/lib/platform/services";
import { version } from "../../apps/app/package.json";
import { createMemoryStorage, type DeviceStorage } from "./deviceStorage";
import { type AppStateControls, createFakeAppState } from "./fakeAppState";
import {
  type BiometricsControls,
  createFakeBiometrics,
} from "./fakeBiometrics";
import {
  type CacheStorageControls,
  createFakeCacheStorage,
} from "./fakeCacheStorage";
import { type CalendarControls, createFakeCalendar } from "./fakeCalendar";
import { type ClockControls, createFakeClock } from "./fakeClock";
import { createFakeCrypto } from "./fakeCrypto";
import {
  createFakeFileStorage,
  type FileControls,
  toFileUri,
} from "./fakeFileStorage";
import { createFakeFileTransfer } from "./fakeFileTransfer";
import { createFakeHaptics, type HapticControls } from "./fakeHaptics";
import { createFakeLinks, type LinkControls } from "./fakeLinks";
import {
  createFakeNetworkStatus,
  type NetworkControls,
} from "./fakeNetworkStatus";
import { createFakePdfView } from "./fakePdfView";
import {
  createFakePickers,
  memoryPickerHost,
  type PickerControls,
  type PickerHost,
} from "./fakePickers";
import { createFakePushService, type PushControls } from "./fakePushService";
import {
  createFakeScreenReader,
  type ScreenReaderControls,
} from "./fakeScreenReader";
import {
  createFakeSecureStorage,
  type SecureStorageControls,
} from "./fakeSecureStorage";
import {
  createFakeSharing,
  type ReceivedFile,
  type SharingControls,
} from "./fakeSharing";
import {
  createFakeSignInBrowser,
  fetchRedirectUrl,
  type OpenAuthSession,
  type SignInBrowserControls,
} from "./fakeSignInBrowser";

export interface FakeControls {
  appState: AppStateControls;
  biometrics: BiometricsControls;
  cacheStorage: CacheStorageControls;
  calendar: CalendarControls;
  clock: ClockControls;
  files: FileControls;
  haptics: HapticControls;
  links: LinkControls;
  network: NetworkControls;
  pickers: PickerControls;
  push: PushControls;
  screenReader: ScreenReaderControls;
  secureStorage: SecureStorageControls;
  sharing: SharingControls;
  signInBrowser: SignInBrowserControls;
}

export interface FakeDevice {
  services: Services;
  controls: FakeControls;
  /** Pass it to `createFakeServices` again to restart the app. */
  storage: DeviceStorage;
}

/** The defaults suit Jest; the preview supplies the browser's equivalents. */
interface FakeServicesOptions {
  apiUrl: string;
  device?: Partial<DeviceInfo>;
  storage?: DeviceStorage;
  signInRedirectUri?: string;
  openAuthSession?: OpenAuthSession;
  pickerHost?: PickerHost;
  getFileUri?(path: string): string;
  receiveSharedFile?(file: ReceivedFile): void;
  openUrl?(url: string): void;
  PdfView?: Services["PdfView"];
}

const DEFAULT_DEVICE: DeviceInfo = {
  name: "Test phone",
  platform: "ios",
  formFactor: "phone",
  getPreferredLanguage: () => "en",
  getTimeZone: () => "Europe/Copenhagen",
};

export function createFakeServices({
  apiUrl,
  device,
  storage = createMemoryStorage(),
  signInRedirectUri = "kuvert://sign-in",
  openAuthSession = fetchRedirectUrl,
  pickerHost = memoryPickerHost,
  getFileUri = toFileUri,
  receiveSharedFile,
  openUrl,
  PdfView = createFakePdfView(storage.fileContents),
}: FakeServicesOptions): FakeDevice {
  const appState = createFakeAppState();
  const biometrics = createFakeBiometrics(storage);
  const cacheStorage = createFakeCacheStorage(storage);
  const calendar = createFakeCalendar(storage);
  const clock = createFakeClock(storage);
  const files = createFakeFileStorage(storage.fileContents, getFileUri);
  const haptics = createFakeHaptics();
  const links = createFakeLinks(openUrl);
  const network = createFakeNetworkStatus(storage);
  const pickers = createFakePickers(storage.fileContents, pickerHost);
  const push = createFakePushService(storage, appState.service);
  const screenReader = createFakeScreenReader();
  const secureStorage = createFakeSecureStorage(storage);
  const sharing = createFakeSharing(storage.fileContents, receiveSharedFile);
  const signInBrowser = createFakeSignInBrowser(
    signInRedirectUri,
    openAuthSession,
  );

  return {
    storage,
    services: {
      settings: { apiUrl, appVersion: version, signInRedirectUri },
      device: { ...DEFAULT_DEVICE, ...device },
      crypto: createFakeCrypto(),
      fileTransfer: createFakeFileTransfer(storage.fileContents),
      crashReporter: { recordError() {} },
      splashScreen: { preventAutoHide() {}, hideScreen() {} },
      PdfView,
      appState: appState.service,
      biometrics: biometrics.service,
      cacheStorage: cacheStorage.service,
      calendar: calendar.service,
      clock: clock.service,
      files: files.service,
      haptics: haptics.service,
      links: links.service,
      network: network.service,
      pickers: pickers.service,
      push: push.service,
      screenReader: screenReader.service,
      secureStorage: secureStorage.service,
      sharing: sharing.service,
      signInBrowser: signInBrowser.service,
    },
    controls: {
      appState: appState.controls,
      biometrics: biometrics.controls,
      cacheStorage: cacheStorage.controls,
      calendar: calendar.controls,
      clock: clock.controls,
      files: files.controls,
      haptics: haptics.controls,
      links: links.controls,
      network: network.controls,
      pickers: pickers.controls,
      push: push.controls,
      screenReader: screenReader.controls,
      secureStorage: secureStorage.controls,
      sharing: sharing.controls,
      signInBrowser: signInBrowser.controls,
    },
  };
}
