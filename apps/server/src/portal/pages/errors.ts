import type { ErrorRequestHandler } from "express";

import type { Context } from "../../context.js";
import type { ApiError } from "../../errors/ApiError.js";
import { convertToApiError } from "../../http/problemDetails.js";
import { createPage } from "../page.js";
import type { PortalText } from "../text/index.js";

function describeError(
  { errors }: PortalText,
  { code, status }: ApiError,
): { title: string; explanation: string } {
  if (code === "sign_in_expired") return errors.signInInterrupted;
  if (status === 404) return errors.notFound;
  if (status === 429) return errors.rateLimited;
  return status < 500 ? errors.invalidRequest : errors.unavailable;
}

export function createErrorPage(context: Context): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    // An export that has begun cannot become a page; the next handler breaks it off.
    if (response.headersSent) return next(error);

    const apiError = convertToApiError(error);
    if (apiError.status >= 500) {
      context.logger.error({ error }, "Portal request failed");
    }
    response.locals.errorCode = apiError.code;
    response.status(apiError.status);
    const page = createPage(context, request, response);
    page.renderView("error", {
      ...describeError(page.text, apiError),
      code: apiError.code,
      notice: undefined,
    });
  };
}
