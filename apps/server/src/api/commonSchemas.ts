import { z } from "zod";

import {
  APP_ERROR_STATUSES,
  ERROR_STATUSES,
  FIELD_ERROR_CODES,
} from "../errors/errorCodes.js";
import {
  countCharacters,
  normalizeLine,
  normalizeText,
} from "../text/characters.js";

/** Lower case, as PostgreSQL returns it, so that ids compare as strings. */
export const idSchema = z.guid().toLowerCase().meta({ format: "uuid" });

export const idParamsSchema = z.object({ id: idSchema });

/** An ISO 8601 string in JSON, a Date in code. */
export const timestampSchema = z.codec(
  z.iso.datetime({ offset: true }),
  z.date(),
  {
    decode: (text) => new Date(text),
    encode: (date) => date.toISOString(),
  },
);

export const languageSchema = z.enum(["da", "en"]).meta({ id: "Language" });

export const sectorSchema = z
  .enum([
    "municipality",
    "health",
    "tax",
    "justice",
    "benefits",
    "education",
    "other",
  ])
  .meta({ id: "Sector" });

export type Sector = z.output<typeof sectorSchema>;

/** PostgreSQL stores neither NUL nor an unpaired surrogate. */
export const storableStringSchema = z
  .string()
  .refine(
    (text) => !/[\0\p{Surrogate}]/u.test(text),
    "must not contain NUL or an unpaired surrogate",
  );

function limitCharacters(
  schema: z.ZodString,
  maxCharacters: number,
): z.ZodString {
  return schema
    .refine((text) => countCharacters(text) <= maxCharacters, {
      message: `must have at most ${maxCharacters} characters`,
      params: { code: "too_long" },
    })
    .meta({ maxLength: maxCharacters });
}

/** Normalized text of at most `maxCharacters` code points. */
export function createTextSchema(maxCharacters: number): z.ZodString {
  return limitCharacters(
    storableStringSchema.overwrite(normalizeText),
    maxCharacters,
  );
}

/** One normalized line of at most `maxCharacters` code points. */
export function createLineSchema(maxCharacters: number): z.ZodString {
  return limitCharacters(
    storableStringSchema.overwrite(normalizeLine),
    maxCharacters,
  );
}

export function createListSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{
  items: z.ZodArray<Item>;
  nextCursor: z.ZodNullable<z.ZodString>;
}> {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().nullable(),
  });
}

const fieldErrorSchema = z
  .object({
    field: z.string(),
    code: z.enum(FIELD_ERROR_CODES),
    message: z.string(),
  })
  .meta({ id: "FieldError" });

const problemShape = {
  title: z.string(),
  status: z.int(),
  detail: z.string(),
  fieldErrors: z.array(fieldErrorSchema).optional(),
  retryAfterSeconds: z.int().optional(),
};

export const problemSchema = z
  .object({
    ...problemShape,
    code: z.enum(Object.keys(APP_ERROR_STATUSES)).meta({ id: "ErrorCode" }),
    missingIds: z
      .array(idSchema)
      .optional()
      .describe("With attachment_not_found: the uploads to repeat."),
    sentAt: timestampSchema.optional().describe("With message_already_sent."),
  })
  .meta({ id: "Problem" });

export const integrationProblemSchema = z
  .object({ ...problemShape, code: z.enum(Object.keys(ERROR_STATUSES)) })
  .meta({ id: "IntegrationProblem" });
