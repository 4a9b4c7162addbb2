import type { Request, Response } from "express";
import multer, { MulterError } from "multer";

import { ApiError, createFieldError } from "../../errors/ApiError.js";
import { parseInput } from "../../errors/parseInput.js";
import { LIMITS } from "../../limits.js";
import { runMiddleware } from "../runMiddleware.js";
import { uploadFieldsSchema } from "./schemas.js";

const FORM_OVERHEAD_BYTES = 16 * 1024;

const parseForm = multer({
  defParamCharset: "utf8",
  limits: {
    fileSize: LIMITS.attachmentMaxBytes,
    files: 1,
    fields: 5,
    fieldSize: 4096,
  },
}).single("file");

function createTooLargeError(): ApiError {
  return new ApiError(
    "attachment_too_large",
    `The file exceeds ${LIMITS.attachmentMaxBytes} bytes.`,
  );
}

function throwFormError(error: unknown): never {
  if (error instanceof MulterError && error.code === "LIMIT_FILE_SIZE") {
    throw createTooLargeError();
  }
  throw new ApiError(
    "malformed_request",
    'The body must be a complete form with one "file" and a "fileName".',
  );
}

export async function readUploadForm(
  request: Request,
  response: Response,
): Promise<{ fileName: string; bytes: Buffer }> {
  if (!request.is("multipart/form-data")) {
    throw new ApiError(
      "unsupported_media_type",
      "Content-Type must be multipart/form-data.",
    );
  }
  // Refused before it is read, so that the caller need not finish sending it.
  if (
    Number(request.get("Content-Length")) >
    LIMITS.attachmentMaxBytes + FORM_OVERHEAD_BYTES
  ) {
    throw createTooLargeError();
  }
  await runMiddleware(parseForm, request, response).catch(throwFormError);
  if (!request.file) throw createFieldError("file", "required", "is required");
  return {
    ...parseInput(uploadFieldsSchema, request.body),
    bytes: request.file.buffer,
  };
}
