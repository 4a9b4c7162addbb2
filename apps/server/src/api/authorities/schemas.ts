import { z } from "zod";

import { LIMITS } from "../../limits.js";
import {
  createLineSchema,
  sectorSchema,
  timestampSchema,
} from "../commonSchemas.js";

export const authoritySchema = z
  .object({
    id: z.string().describe("The business number."),
    name: z.string(),
    sector: sectorSchema,
    topics: z.array(z.string()),
    acceptsMessages: z.boolean(),
    lastContactedAt: timestampSchema
      .nullable()
      .describe("When the user last sent it a message."),
  })
  .meta({ id: "Authority" });

export const authorityQuerySchema = z.object({
  q: createLineSchema(LIMITS.searchMaxCharacters).optional(),
});
