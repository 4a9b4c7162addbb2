export { IsBehindLockContext } from "./behindLockContext";
export { useAnnouncement } from "./useAnnouncement";
export { useBackHandler } from "./useBackHandler";
export { useDebouncedValue } from "./useDebouncedValue";
export {
  useIsNarrow,
  useIsPhoneLandscape,
  useLayoutSize,
} from "./useWindowClass";
