import { z } from "zod";

import { LIMITS } from "../api/generated/limits";
import { countCharacters, normalizeLine } from "../text/characters";

export const FOLDER_NAME_ERRORS = [
  "required",
  "too_long",
  "name_taken",
  "too_many",
  "invalid",
] as const;

/** Each message is one of `FOLDER_NAME_ERRORS`. The server checks uniqueness. */
export const folderNameSchema = z.object({
  name: z
    .string()
    .overwrite(normalizeLine)
    .min(1, "required")
    .refine(
      (name) => countCharacters(name) <= LIMITS.folderNameMaxCharacters,
      "too_long",
    ),
});
