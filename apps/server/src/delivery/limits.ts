import { BYTES_PER_MEGABYTE } from "../limits.js";

/** The limits of the authority API. docs/authority-api.md lists them. */
export const DELIVERY_LIMITS = {
  requestMaxBytes: 150 * BYTES_PER_MEGABYTE,
  largeRequestMinBytes: 8 * BYTES_PER_MEGABYTE,
  lineMaxCharacters: 256,
  urlMaxCharacters: 2048,
  bodyMaxCharacters: 500_000,
  bodyFileMaxBytes: 5 * BYTES_PER_MEGABYTE,
  htmlMaxElementCount: 20_000,
  fileMaxCount: 200,
  actionMaxCount: 100,
  replyContextMaxCharacters: 100_000,
  maxDepth: 32,
  xmlMaxNodeCount: 50_000,
  jsonMaxDelimiterCount: 200_000,
} as const;
