import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../platform/ServicesProvider";
import { createFormatter, type Formatter } from "./formatter";
import { type Language, resolveLanguage } from "./languages";

export function useLanguage(): Language {
  const { i18n } = useTranslation();
  return resolveLanguage(i18n.language);
}

/** Formatting functions for the current language and the device time zone. */
export function useFormatter(): Formatter {
  const language = useLanguage();
  const { device } = useServices();
  return useMemo(
    () => createFormatter({ language, timeZone: device.getTimeZone() }),
    [language, device],
  );
}
