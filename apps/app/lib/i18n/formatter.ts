import {
  type DateInput,
  type DateStyle,
  type FormatContext,
  formatWithStyle,
} from "./dateStyles";
import {
  formatDanishDate,
  formatDanishDateTime,
  formatDateGroup,
  formatDateTime,
  formatRowDate,
} from "./formatDates";
import { formatFileSize, formatMegabytes } from "./formatFileSize";

export interface Formatter {
  formatDate: (date: DateInput, style: DateStyle) => string;
  formatDateTime: (date: DateInput) => string;
  formatRowDate: (date: DateInput, now: DateInput) => string;
  formatDateGroup: (date: DateInput, now: DateInput) => string;
  formatDanishDate: (date: DateInput, style: DateStyle) => string;
  formatDanishDateTime: (
    start: DateInput,
    style: DateStyle,
    end?: DateInput | null,
  ) => string;
  formatFileSize: (byteCount: number) => string;
  formatMegabytes: (byteCount: number) => string;
}

/** Binds the formatting functions to one language and device time zone. */
export function createFormatter(context: FormatContext): Formatter {
  return {
    formatDate: formatWithStyle.bind(null, context),
    formatDateTime: formatDateTime.bind(null, context),
    formatRowDate: formatRowDate.bind(null, context),
    formatDateGroup: formatDateGroup.bind(null, context),
    formatDanishDate: formatDanishDate.bind(null, context),
    formatDanishDateTime: formatDanishDateTime.bind(null, context),
    formatFileSize: formatFileSize.bind(null, context.language),
    formatMegabytes: formatMegabytes.bind(null, context.language),
  };
}
