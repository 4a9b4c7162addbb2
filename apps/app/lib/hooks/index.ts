export { IsBehindLockContext } from "./behindLockContext";
export { useAnnouncement } from "./useAnnouncement";
export { useBackHandler } from "./useBackHandler";
export { useDebouncedValue } from "./useDebouncedValue";
export {
  useFitsFewRows,
  useHasShortLines,
  useIsNarrow,
  useIsPhoneLandscape,
  useIsShortWindow,
  useLayoutSize,
} from "./useWindowClass";
