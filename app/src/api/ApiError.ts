import type { components } from "./schema.gen";

type ErrorBody = components["schemas"]["Error"];

/** `network` means that the server did not answer, a timeout included. */
export type ApiErrorCode = ErrorBody["code"] | "network";

export class ApiError extends Error {
  override readonly name = "ApiError";

  constructor(
    readonly code: ApiErrorCode,
    /** The HTTP status, or null without a response. */
    readonly status: number | null = null,
  ) {
    super(`API request failed: code=${code}, status=${status ?? "none"}`);
  }
}

const isErrorBody = (body: unknown): body is ErrorBody =>
  typeof body === "object" &&
  body !== null &&
  "code" in body &&
  typeof body.code === "string";

/**
 * Builds the error for an unsuccessful response from its parsed `body`. Any
 * other body than the API's comes from a proxy or a captive portal, so its
 * status says nothing about the session or the request.
 */
export const createResponseError = (status: number, body: unknown): ApiError =>
  isErrorBody(body)
    ? new ApiError(body.code, status)
    : new ApiError(status === 413 ? "body_too_large" : "unavailable", status);

export const hasErrorCode = (
  error: unknown,
  ...codes: ApiErrorCode[]
): error is ApiError => error instanceof ApiError && codes.includes(error.code);
