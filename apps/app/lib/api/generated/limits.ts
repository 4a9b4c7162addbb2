// Generated from openapi.json by `npm run generate:api`.

export const LIMITS = {
  "subjectMaxCharacters": 200,
  "bodyMaxCharacters": 20000,
  "attachmentMaxCount": 10,
  "attachmentMaxBytes": 10485760,
  "attachmentsMaxTotalBytes": 26214400,
  "attachmentMimeTypes": [
    "application/pdf",
    "image/jpeg",
    "image/png",
    "application/vnd.openxmlformats-officedocument.wordprocessingml.document"
  ],
  "fileNameMaxCharacters": 255,
  "folderNameMaxCharacters": 40,
  "folderMaxCount": 200,
  "searchMaxCharacters": 200,
  "pageMaxSize": 100,
  "batchMaxSize": 500,
  "trashRetentionDays": 30
} as const;
