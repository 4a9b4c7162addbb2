import { create, isAxiosError, isCancel } from "axios";

import { AppError, toAppError } from "../errors/AppError";
import type { JsonRequest } from "./jsonClient";
import { createResponseError } from "./responseErrors";

export const REQUEST_TIMEOUT_MS = 15_000;

/** Resolves with the response body, or rejects with an `AppError`. */
export type HttpClient = (request: JsonRequest) => Promise<unknown>;

function mapAxiosError(error: unknown): AppError {
  if (isCancel(error)) return new AppError("cancelled");
  if (!isAxiosError(error)) return toAppError(error);
  // The axios error is not kept as the cause, because it holds the tokens.
  if (error.code === "ETIMEDOUT") return new AppError("timeout");
  const { response } = error;
  // A 2xx response here means that the connection broke during the body.
  if (!response || response.status < 300) return new AppError("no_connection");
  return createResponseError(response.status, response.data);
}

export function createHttpClient(apiUrl: string): HttpClient {
  const instance = create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  instance.interceptors.response.use(undefined, (error) => {
    throw mapAxiosError(error);
  });

  return async (request) => (await instance.request<unknown>(request)).data;
}
