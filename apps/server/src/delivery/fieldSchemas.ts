// The rules for a delivery's values, the same in JSON and in MeMo.
import { z } from "zod";

import {
  createLineSchema,
  storableStringSchema,
} from "../api/commonSchemas.js";
import {
  normalizeBusinessNumber,
  normalizeNationalId,
} from "../text/identifiers.js";
import { parseDanishTime } from "../time.js";
import { DELIVERY_LIMITS } from "./limits.js";

/** Refuses a huge value by its length, before the costly normalization. */
export function limitInputLength(
  schema: z.ZodString,
  maxCharacters: number,
): z.ZodType<string, string> {
  return z
    .string()
    .refine((text) => text.length <= 4 * maxCharacters, {
      message: `must have at most ${maxCharacters} characters`,
      params: { code: "too_long" },
    })
    .meta({ maxLength: maxCharacters })
    .pipe(schema);
}

const { lineMaxCharacters } = DELIVERY_LIMITS;

export const lineSchema = limitInputLength(
  createLineSchema(lineMaxCharacters),
  lineMaxCharacters,
);

export const requiredLineSchema = limitInputLength(
  createLineSchema(lineMaxCharacters).min(1, "must not be empty"),
  lineMaxCharacters,
);

export const nationalIdSchema = lineSchema
  .transform((text) => normalizeNationalId(text) ?? text)
  .pipe(
    z.string().regex(/^\d{10}$/, "must be a national ID (CPR) of 10 digits"),
  );

export const businessNumberSchema = lineSchema
  .transform((text) => normalizeBusinessNumber(text) ?? text)
  .pipe(
    z.string().regex(/^\d{8}$/, "must be a business number (CVR) of 8 digits"),
  );

/** Also takes a space for the "T", and an offset without its colon. */
export const dateTimeSchema = z
  .string()
  .meta({ format: "date-time" })
  .overwrite((text) =>
    text
      .trim()
      .replace(" ", "T")
      .replace(/([+-]\d\d)(\d\d)$/, "$1:$2"),
  )
  .pipe(
    z.iso.datetime({
      offset: true,
      local: true,
      error: "must be an ISO 8601 date and time, such as 2027-03-01T12:00:00Z",
    }),
  )
  .refine((text) => text >= "1900", "must not be before the year 1900")
  .transform(parseDanishTime);

/** The start of that day in Denmark. */
export const dateSchema = z.iso
  .date({ error: "must be an ISO 8601 date, such as 2027-03-01" })
  .transform(parseDanishTime);

export const httpsUrlSchema = z
  .string()
  .max(DELIVERY_LIMITS.urlMaxCharacters)
  .refine(
    (text) => URL.parse(text)?.protocol === "https:",
    "must be an https URL",
  )
  .transform((text) => new URL(text).href);

/** Checks the result of a Base64Decoder. */
export const decodedContentSchema = z
  .custom<Buffer>((bytes) => bytes instanceof Buffer, "must be base64")
  .refine((bytes) => bytes.length > 0, "must not be empty");

function isStorableJson(value: unknown, depth: number): boolean {
  if (typeof value === "string") {
    return storableStringSchema.safeParse(value).success;
  }
  if (typeof value !== "object" || value === null) return true;
  return (
    depth < DELIVERY_LIMITS.maxDepth &&
    Object.entries(value)
      .flat()
      .every((part) => isStorableJson(part, depth + 1))
  );
}

/** Any JSON value that an authority wants returned with a reply. */
export const referenceSchema = z
  .unknown()
  .refine((value) => isStorableJson(value, 0), {
    message: `must have at most ${DELIVERY_LIMITS.maxDepth} levels, and no NUL or unpaired surrogate`,
    abort: true,
  })
  .refine(
    (value) =>
      JSON.stringify(value ?? null).length <=
      DELIVERY_LIMITS.replyContextMaxCharacters,
    {
      message: `must have at most ${DELIVERY_LIMITS.replyContextMaxCharacters} characters as JSON`,
      params: { code: "too_long" },
    },
  );
