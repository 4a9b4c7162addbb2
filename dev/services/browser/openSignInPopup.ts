/** The preview proxy serves this page, which broadcasts its own URL. */
export const SIGN_IN_COMPLETE_PATH = "/sign-in-complete";

const CHANNEL_NAME = "sign-in-complete";
/** The popup closes itself after its broadcast, which may arrive later. */
const BROADCAST_TIMEOUT_MS = 1000;

/**
 * The server's Cross-Origin-Opener-Policy severs the link to the popup, so its
 * result comes by broadcast, and a return of the focus counts as closing it.
 */
export function openSignInPopup(url: string): Promise<string | null> {
  const channel = new BroadcastChannel(CHANNEL_NAME);
  const listeners = new AbortController();
  return new Promise<string | null>((resolve) => {
    channel.onmessage = (event: MessageEvent<string>) => resolve(event.data);
    window.addEventListener(
      "focus",
      () => setTimeout(() => resolve(null), BROADCAST_TIMEOUT_MS),
      { signal: listeners.signal },
    );
    window.open(url, "_blank", "popup,width=430,height=760");
  }).finally(() => {
    channel.close();
    listeners.abort();
  });
}
