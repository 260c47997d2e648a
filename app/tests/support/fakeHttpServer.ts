import type { AxiosAdapter } from "axios";

import type { ApiErrorCode } from "@/api/ApiError";

export interface FakeRequest {
  /** The method and path, such as `POST /auth/sign-in`. */
  route: string;
  headers: Record<string, unknown>;
  params: unknown;
  body: unknown;
}

export interface FakeResponse {
  status: number;
  body?: unknown;
}

type Handler = (request: FakeRequest) => FakeResponse | Promise<FakeResponse>;

export const okResponse = (body: unknown): FakeResponse => ({
  status: 200,
  body,
});

export const noContentResponse: FakeResponse = { status: 204 };

export const errorResponse = (
  status: number,
  code: ApiErrorCode,
): FakeResponse => ({ status, body: { code, message: code } });

/** Answers the API client. A route without a handler is a network error. */
export class FakeHttpServer {
  readonly requests: FakeRequest[] = [];
  private readonly handlers = new Map<string, Handler>();

  setRoute(route: string, response: Handler | FakeResponse) {
    this.handlers.set(
      route,
      typeof response === "function" ? response : () => response,
    );
  }

  listRequests(route: string) {
    return this.requests.filter((request) => request.route === route);
  }

  readonly adapter: AxiosAdapter = async (config) => {
    const request: FakeRequest = {
      route: `${String(config.method).toUpperCase()} ${String(config.url)}`,
      headers: config.headers.toJSON(),
      params: config.params,
      body: typeof config.data === "string" ? JSON.parse(config.data) : null,
    };
    this.requests.push(request);
    const handler = this.handlers.get(request.route);
    if (!handler) throw new Error(`No handler for ${request.route}`);
    const aborted = new Promise<never>((_resolve, reject) => {
      config.signal?.addEventListener?.("abort", () =>
        reject(new Error("The request was aborted")),
      );
    });
    const { status, body = "" } = await Promise.race([
      aborted,
      handler(request),
    ]);
    return { status, statusText: "", data: body, headers: {}, config };
  };
}
