import { hasErrorCode } from "./ApiError";
import type { Authorizer } from "./authorizer";
import type { HttpClient, HttpRequest } from "./httpClient";
import type { QueryParameters, RequestBody, ResponseBody } from "./operations";

/** A full page or batch can take this long on a weak mobile link. */
const SYNC_TIMEOUT_MS = 120_000;

export interface SyncRequestOptions {
  epoch?: string | null;
  signal?: AbortSignal;
}

/** The operations of one user in one company. */
export interface CompanyApi {
  /** The API address, without a trailing slash. */
  baseUrl: string;
  companyId: string;
  /**
   * For file transfers, which bypass axios. `send` reports a refusal by
   * throwing the result of `createResponseError`.
   */
  withHeaders<Result>(
    send: (headers: Record<string, string>) => Promise<Result>,
  ): Promise<Result>;
  pullRecords(
    query: QueryParameters<"pullRecords">,
    options?: SyncRequestOptions,
  ): Promise<ResponseBody<"pullRecords">>;
  pushChanges(
    body: RequestBody<"pushChanges">,
    options?: SyncRequestOptions,
  ): Promise<ResponseBody<"pushChanges">>;
  getCapabilities(): Promise<ResponseBody<"getCapabilities">>;
  getTeam(): Promise<ResponseBody<"getTeam">>;
  inviteMember(
    body: RequestBody<"inviteMember">,
  ): Promise<ResponseBody<"inviteMember">>;
  revokeInvitation(invitationId: string): Promise<void>;
  changeMemberRole(
    userId: string,
    body: RequestBody<"changeMemberRole">,
  ): Promise<ResponseBody<"changeMemberRole">>;
  removeMember(userId: string): Promise<void>;
}

interface CompanyApiOptions {
  http: HttpClient;
  authorize: Authorizer;
  companyId: string;
  /** Called when any request is refused with `not_a_member`. */
  onMembershipEnded: () => void;
}

const toSyncRequest = (options: SyncRequestOptions = {}): HttpRequest => ({
  timeout: SYNC_TIMEOUT_MS,
  signal: options.signal,
  headers: { "X-Sync-Epoch": options.epoch ?? undefined },
});

export const createCompanyApi = ({
  http,
  authorize,
  companyId,
  onMembershipEnded,
}: CompanyApiOptions): CompanyApi => {
  const withHeaders: CompanyApi["withHeaders"] = async (sendWithHeaders) => {
    try {
      return await authorize((token) =>
        sendWithHeaders({
          Authorization: `Bearer ${token}`,
          "X-Company-Id": companyId,
        }),
      );
    } catch (error) {
      if (hasErrorCode(error, "not_a_member")) onMembershipEnded();
      throw error;
    }
  };

  const send = <Body>(request: HttpRequest): Promise<Body> =>
    withHeaders((headers) =>
      http.send({ ...request, headers: { ...request.headers, ...headers } }),
    );

  return {
    baseUrl: http.baseUrl,
    companyId,
    withHeaders,
    pullRecords: (params, options) =>
      send({ method: "GET", url: "/sync", params, ...toSyncRequest(options) }),
    pushChanges: (data, options) =>
      send({
        method: "POST",
        url: "/sync/changes",
        data,
        ...toSyncRequest(options),
      }),
    getCapabilities: () => send({ method: "GET", url: "/capabilities" }),
    getTeam: () => send({ method: "GET", url: "/team" }),
    inviteMember: (data) =>
      send({ method: "POST", url: "/team/invitations", data }),
    revokeInvitation: (invitationId) =>
      send({ method: "DELETE", url: `/team/invitations/${invitationId}` }),
    changeMemberRole: (userId, data) =>
      send({ method: "PATCH", url: `/team/members/${userId}`, data }),
    removeMember: (userId) =>
      send({ method: "DELETE", url: `/team/members/${userId}` }),
  };
};
