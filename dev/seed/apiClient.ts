import { v7 as createId } from "uuid";

import type { components } from "@/api/schema.gen";
import type { Change, Records } from "@/domain/records";

export type Schemas = components["schemas"];

export interface Credentials {
  email: string;
  password: string;
}

/** One signed-in user of one company, for demo data and browser tests. */
export interface ApiClient {
  userId: string;
  send<Body>(method: string, path: string, body?: object): Promise<Body>;
  /** Throws if the server rejects any of the changes. */
  push(changes: Change[]): Promise<Records>;
  /** Returns every record that the user may read. */
  pull(): Promise<Records>;
  /** Resolves to null if the server refuses the download. */
  downloadFile(remoteKey: string): Promise<Buffer | null>;
}

export class ResponseError extends Error {
  readonly status: number;

  constructor(status: number, message: string) {
    super(message);
    this.status = status;
  }
}

/** Sends JSON or form data, and throws on a status outside 2xx. */
export async function sendRequest<Body>(
  method: string,
  url: string,
  body?: object,
  headers?: Record<string, string>,
): Promise<Body> {
  const response = await fetch(
    url,
    body instanceof FormData
      ? { method, headers, body }
      : {
          method,
          headers: { ...headers, "Content-Type": "application/json" },
          body: JSON.stringify(body),
        },
  );
  const text = await response.text();
  if (!response.ok) {
    throw new ResponseError(
      response.status,
      `${method} ${url} returned ${response.status}: ${text}`,
    );
  }
  return JSON.parse(text || "null") as Body;
}

export async function createApiClient(
  apiUrl: string,
  { email, password }: Credentials,
  companyId: string,
): Promise<ApiClient> {
  const clientId = createId();
  const session = await sendRequest<Schemas["Session"]>(
    "POST",
    `${apiUrl}/auth/sign-in`,
    { email, password },
  );

  const headers = {
    Authorization: `Bearer ${session.sessionToken}`,
    "X-Company-Id": companyId,
  };
  const send: ApiClient["send"] = (method, path, body) =>
    sendRequest(method, apiUrl + path, body, headers);

  return {
    userId: session.user.id,
    send,

    async push(changes) {
      const { results, records } = await send<Schemas["PushResponse"]>(
        "POST",
        "/sync/changes",
        { clientId, changes },
      );
      const index = results.findIndex(({ status }) => status === "rejected");
      if (index !== -1) {
        throw new Error(
          `Change rejected as ${String(results[index]?.reason)}: ${JSON.stringify(changes[index])}`,
        );
      }
      return records;
    },

    async pull() {
      const page = await send<Schemas["SyncPage"]>("GET", "/sync");
      if (page.hasMore) {
        throw new Error("pull() reads one page, and GET /sync has more.");
      }
      return page;
    },

    async downloadFile(remoteKey) {
      const response = await fetch(`${apiUrl}/media/${remoteKey}`, { headers });
      const content = Buffer.from(await response.arrayBuffer());
      return response.ok ? content : null;
    },
  };
}
