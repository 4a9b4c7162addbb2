export { useAnnouncement } from "./useAnnouncement";
export { useBackHandler } from "./useBackHandler";
export { useDebouncedValue } from "./useDebouncedValue";
export { type LayoutSize, useLayoutSize } from "./useLayoutSize";
