import {
  createFakeServices,
  type FakeControls,
  type FakeDevice,
} from "../createFakeServices";
import { toFileUri } from "../fakeFileStorage";
import { browserPickerHost, downloadFile, getObjectUrl } from "./browserFiles";
import { BrowserPdfView } from "./BrowserPdfView";
import { loadBrowserStorage } from "./browserStorage";
import { openSignInPopup, SIGN_IN_COMPLETE_PATH } from "./openSignInPopup";

declare global {
  interface Window {
    /** Drives the fake device, from Playwright or the browser's console. */
    kuvertDev: FakeControls;
  }
}

const MIN_TABLET_WIDTH = 600;

function forwardBrowserEvents({ network, appState }: FakeControls): void {
  network.setOnline(navigator.onLine);
  window.addEventListener("online", () => network.setOnline(true));
  window.addEventListener("offline", () => network.setOnline(false));
  document.addEventListener("visibilitychange", () =>
    appState.setStatus(document.hidden ? "background" : "active"),
  );
}

function subscribeToPushGateway({ push }: FakeControls): void {
  const query = new URLSearchParams({ token: push.getToken() });
  const events = new EventSource(`/push-gateway/events?${query}`);
  events.onmessage = (event: MessageEvent<string>) => {
    const payload: { title: string; message: string } = JSON.parse(event.data);
    push.emitNotification({
      title: payload.title,
      mailboxName: payload.message,
    });
  };
}

/** On the phone a multiline input grows with its text. */
function enableTextAreaGrowth(): void {
  const style = document.createElement("style");
  style.textContent = "textarea { field-sizing: content; }";
  document.head.append(style);
}

/** The fake device of the preview, which the preview proxy serves. */
export async function createBrowserServices(): Promise<FakeDevice> {
  const storage = await loadBrowserStorage();
  const formFactor =
    Math.min(innerWidth, innerHeight) >= MIN_TABLET_WIDTH ? "tablet" : "phone";
  const fakeDevice = createFakeServices({
    apiUrl: `${location.origin}/api`,
    device: {
      name: `Preview ${formFactor}`,
      formFactor,
      getPreferredLanguage: () => new Intl.Locale(navigator.language).language,
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    storage,
    signInRedirectUri: location.origin + SIGN_IN_COMPLETE_PATH,
    openAuthSession: openSignInPopup,
    pickerHost: browserPickerHost,
    getFileUri(path) {
      const content = storage.fileContents.get(path);
      return content ? getObjectUrl(content) : toFileUri(path);
    },
    receiveSharedFile: downloadFile,
    openUrl: (url) => void window.open(url, "_blank", "noopener"),
    PdfView: BrowserPdfView,
  });
  enableTextAreaGrowth();
  forwardBrowserEvents(fakeDevice.controls);
  subscribeToPushGateway(fakeDevice.controls);
  return fakeDevice;
}
