import type { ScreenReader } from "../../apps/app/lib/platform/screenReader";
import type { Fake } from "./fake";

export interface ScreenReaderControls {
  getAnnouncements(): string[];
}

export function createFakeScreenReader(): Fake<
  ScreenReader,
  ScreenReaderControls
> {
  const announcements: string[] = [];
  return {
    service: {
      moveFocus() {},
      announceMessage: (message) => void announcements.push(message),
    },
    controls: { getAnnouncements: () => [...announcements] },
  };
}
