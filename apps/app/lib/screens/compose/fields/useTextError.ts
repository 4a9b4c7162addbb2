import type { FieldError } from "react-hook-form";
import { useTranslation } from "react-i18next";

export function useTextError(
  name: "subject" | "body",
  error: FieldError | undefined,
  limit: number,
): string | undefined {
  const { t } = useTranslation("compose");
  if (!error) return undefined;
  return error.message === "too_long"
    ? t("errors.tooLong", { limit })
    : t(`errors.${name}`);
}
