import type { IconName } from "../components/Icon";
import { i18n } from "../i18n/i18n";
import { type AppErrorCode, toAppError } from "./AppError";
import { ERROR_TABLE, type NextStep } from "./errorTable";

interface ErrorDescription {
  title: string;
  message: string;
  supportCode: string;
  nextStep: NextStep;
  icon: IconName;
}

const ICONS: Partial<Record<AppErrorCode, IconName>> = {
  no_connection: "cloud-offline-outline",
  message_not_cached: "cloud-offline-outline",
  timeout: "time-outline",
  device_blocked: "lock-closed-outline",
  message_not_found: "trash-outline",
  file_not_displayable: "document-outline",
};

/** Describes any thrown value in the current language. */
export function describeError(error: unknown): ErrorDescription {
  const { code } = toAppError(error);
  return {
    ...ERROR_TABLE[code],
    title: i18n.t(`errors:${code}.title`),
    message: i18n.t(`errors:${code}.message`),
    icon: ICONS[code] ?? "alert-circle-outline",
  };
}
