import { z } from "zod";

import { createLineSchema, sectorSchema } from "../api/commonSchemas.js";
import {
  businessNumberSchema,
  requiredLineSchema,
} from "../delivery/fieldSchemas.js";
import { normalizeLine } from "../text/characters.js";

const TOPIC_MAX_CHARACTERS = 100;

const keywordSchema = z.string().trim().toLowerCase();

/** An authority as text, from arguments or from the cells of a row. */
export const authorityTextSchema = z.object({
  id: businessNumberSchema,
  name: requiredLineSchema,
  sector: keywordSchema
    .pipe(
      z.enum(
        sectorSchema.options,
        `must be one of ${sectorSchema.options.join(", ")}`,
      ),
    )
    .optional(),
  topics: z
    .string()
    .transform((text) => [
      ...new Set(
        text
          .split(/[|;\n]/)
          .map(normalizeLine)
          .filter(Boolean),
      ),
    ])
    .pipe(z.array(createLineSchema(TOPIC_MAX_CHARACTERS)))
    .optional(),
  acceptsMessages: keywordSchema
    .pipe(
      z.stringbool({
        truthy: ["yes", "true", "1", "ja", "sand"],
        falsy: ["no", "false", "0", "nej", "falsk"],
        error: "must be yes or no",
      }),
    )
    .optional(),
});
