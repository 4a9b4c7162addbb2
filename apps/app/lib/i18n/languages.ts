export const LANGUAGES = ["da", "en"] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each language's name in that language, so that its readers can find it. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  da: "Dansk",
  en: "English",
};

export const LOCALES: Record<Language, string> = { da: "da-DK", en: "en-GB" };

/** Maps a BCP 47 tag to a supported language. The default is English. */
export function resolveLanguage(languageTag: string | null): Language {
  return languageTag?.split("-")[0] === "da" ? "da" : "en";
}
