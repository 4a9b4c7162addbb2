import { i18n } from "../i18n/i18n";
import { type Language, resolveLanguage } from "../i18n/languages";
import type { Services } from "../platform/services";

/** In the unencrypted store, because Welcome and Unlock need it. */
const LANGUAGE_KEY = "language";

/** Applies the user's choice or, without one, the system language. */
export function restoreLanguage({ cacheStorage, device }: Services): void {
  const languageTag =
    cacheStorage.plainStore.getItem(LANGUAGE_KEY) ??
    device.getPreferredLanguage();
  void i18n.changeLanguage(resolveLanguage(languageTag));
}

export function selectLanguage(
  { cacheStorage }: Services,
  language: Language,
): void {
  cacheStorage.plainStore.setItem(LANGUAGE_KEY, language);
  void i18n.changeLanguage(language);
}
