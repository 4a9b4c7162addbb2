import type { Links } from "../../apps/app/lib/platform/links";
import type { Fake } from "./fake";

export interface LinkControls {
  getOpenedUrls(): string[];
  getSystemSettingsOpenCount(): number;
}

export function createFakeLinks(
  openUrl?: (url: string) => void,
): Fake<Links, LinkControls> {
  const openedUrls: string[] = [];
  let systemSettingsOpenCount = 0;
  return {
    service: {
      async openUrl(url) {
        openedUrls.push(url);
        openUrl?.(url);
      },
      async openSystemSettings() {
        systemSettingsOpenCount += 1;
      },
    },
    controls: {
      getOpenedUrls: () => [...openedUrls],
      getSystemSettingsOpenCount: () => systemSettingsOpenCount,
    },
  };
}
