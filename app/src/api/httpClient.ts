import {
  type AxiosAdapter,
  type AxiosRequestConfig,
  create as createAxios,
} from "axios";

import { ApiError, createResponseError } from "./ApiError";

const REQUEST_TIMEOUT_MS = 15_000;

export type HttpRequest = Pick<
  AxiosRequestConfig<unknown>,
  "method" | "url" | "params" | "data" | "timeout" | "signal"
> & { headers?: Record<string, string | undefined> };

export interface HttpClient {
  baseUrl: string;
  /** Resolves with the response body. Every rejection is an `ApiError`. */
  send<Body>(request: HttpRequest): Promise<Body>;
}

export const createHttpClient = (
  apiUrl: string,
  adapter: AxiosAdapter,
): HttpClient => {
  const baseUrl = apiUrl.replace(/\/+$/, "");
  const client = createAxios({
    baseURL: baseUrl,
    adapter,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
  });

  const send = async <Body>(request: HttpRequest): Promise<Body> => {
    // An AxiosError holds the token and the body, so it is not kept as a cause.
    const { status, data } = await client.request<Body>(request).catch(() => {
      throw new ApiError("network");
    });
    // A captive portal answers 200 with a page instead of JSON.
    if (status === 204 || (status === 200 && typeof data === "object")) {
      return data;
    }
    throw createResponseError(status, data);
  };

  return { baseUrl, send };
};
