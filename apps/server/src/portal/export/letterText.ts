import type {
  AppointmentRow,
  MessageRow,
} from "../../db/repositories/messageRows.js";
import type { Page } from "../page.js";

export type ExportLocale = Pick<Page, "language" | "text" | "dates">;

type Field = [label: string, value: string | Date | null];

// The mark and the CRLF line ends let every Windows editor read the text.
const BYTE_ORDER_MARK = "\ufeff";

function formatFields({ dates }: ExportLocale, fields: Field[]): string {
  return fields
    .filter(([, value]) => value)
    .map(
      ([label, value]) =>
        `${label}: ${value instanceof Date ? dates.formatDateTime(value) : value}`,
    )
    .join("\n");
}

function joinSections(sections: (string | null)[]): string {
  return `${BYTE_ORDER_MARK}${sections.filter(Boolean).join("\n\n")}\n`.replace(
    /\r?\n/g,
    "\r\n",
  );
}

function getHeaderFields(
  { text: { letter } }: ExportLocale,
  message: MessageRow,
): Field[] {
  return [
    [letter.from, message.senderName],
    [letter.to, message.recipientName],
    [letter.date, message.receivedAt],
    [letter.subject, message.fullSubject],
  ];
}

function formatQuote(
  locale: ExportLocale,
  { quote }: MessageRow,
): string | null {
  if (!quote) return null;
  const { letter } = locale.text;
  const header = formatFields(locale, [
    [letter.from, quote.senderName],
    [letter.date, new Date(quote.receivedAt)],
    [letter.subject, quote.subject],
  ]);
  return `${header}\n\n${quote.body}`.replace(/^/gm, "> ");
}

export function formatUnservedNotice(
  locale: ExportLocale,
  message: MessageRow,
): string {
  return joinSections([
    formatFields(locale, getHeaderFields(locale, message)),
    locale.text.letter.unserved,
  ]);
}

export function formatLetter(
  locale: ExportLocale,
  message: MessageRow,
  appointments: AppointmentRow[],
  fileNames: string[],
): string {
  const { letter } = locale.text;
  const { formatDateTime } = locale.dates;
  const header = formatFields(locale, [
    ...getHeaderFields(locale, message),
    [letter.topic, message.topic],
    [letter.status, message.isDraft ? letter.draft : null],
    [letter.replyDeadline, message.replyDeadline],
    [letter.served, message.legalNotification ? message.openedAt : null],
    [letter.acknowledged, message.acknowledgedAt],
    [letter.forwardedBy, message.forwardedBy],
    [letter.originalDate, message.originalReceivedAt],
    // Marked on every line, so that a note cannot pass for the authority's text.
    [
      letter.forwardNote,
      message.forwardNote && `\n${message.forwardNote.replace(/^/gm, "| ")}`,
    ],
  ]);
  const references = formatFields(locale, [
    ...appointments.map(({ title, startsAt, endsAt, location }): Field => [
      letter.appointment,
      [
        title,
        `${formatDateTime(startsAt)} – ${formatDateTime(endsAt)}`,
        location,
      ]
        .filter(Boolean)
        .join(", "),
    ]),
    ...message.actionLinks.map(({ label, url }): Field => [
      letter.link,
      `${label} <${url}>`,
    ]),
    ...fileNames.map((fileName): Field => [letter.file, fileName]),
  ]);
  return joinSections([
    header,
    message.body,
    formatQuote(locale, message),
    references,
  ]);
}
