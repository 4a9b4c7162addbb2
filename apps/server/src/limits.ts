export const BYTES_PER_MEGABYTE = 1_048_576;

/** Published in openapi.json as `x-limits`; the app's constants come from there. */
export const LIMITS = {
  subjectMaxCharacters: 200,
  bodyMaxCharacters: 20_000,
  attachmentMaxCount: 10,
  attachmentMaxBytes: 10 * BYTES_PER_MEGABYTE,
  attachmentsMaxTotalBytes: 25 * BYTES_PER_MEGABYTE,
  attachmentMimeTypes: [
    "application/pdf",
    "image/jpeg",
    "image/png",
    "application/vnd.openxmlformats-officedocument.wordprocessingml.document",
  ],
  fileNameMaxCharacters: 255,
  folderNameMaxCharacters: 40,
  folderMaxCount: 200,
  searchMaxCharacters: 200,
  pageMaxSize: 100,
  batchMaxSize: 500,
  trashRetentionDays: 30,
} as const;
