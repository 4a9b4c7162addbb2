export {
  AppError,
  hasErrorCode,
  isConnectionError,
  isTransientError,
  toAppError,
} from "./AppError";
export { describeError } from "./describeError";
export { ErrorBanner } from "./ErrorBanner";
export { ErrorView } from "./ErrorView";
export { useErrorToast } from "./useErrorToast";
