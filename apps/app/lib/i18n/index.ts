export { selectDateStyle } from "./dateStyles";
export { createFormatter, type Formatter } from "./formatter";
export { i18n } from "./i18n";
export {
  type Language,
  LANGUAGE_NAMES,
  LANGUAGES,
  resolveLanguage,
} from "./languages";
export { useFormatter, useLanguage } from "./useFormatter";
