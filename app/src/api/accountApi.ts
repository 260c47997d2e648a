import type { Authorizer } from "./authorizer";
import type { HttpClient, HttpRequest } from "./httpClient";
import type { RequestBody, ResponseBody } from "./operations";

/** The operations of a signed-in user that belong to no company. */
export interface AccountApi {
  getCurrentUser(): Promise<ResponseBody<"getCurrentUser">>;
  updateCurrentUser(
    body: RequestBody<"updateCurrentUser">,
  ): Promise<ResponseBody<"updateCurrentUser">>;
  changePassword(body: RequestBody<"changePassword">): Promise<void>;
  addCompany(
    body: RequestBody<"addCompany">,
  ): Promise<ResponseBody<"addCompany">>;
}

export const createAccountApi = (
  http: HttpClient,
  authorize: Authorizer,
): AccountApi => {
  const send = <Body>(request: HttpRequest): Promise<Body> =>
    authorize((token) =>
      http.send({ ...request, headers: { Authorization: `Bearer ${token}` } }),
    );

  return {
    getCurrentUser: () => send({ method: "GET", url: "/me" }),
    updateCurrentUser: (data) => send({ method: "PATCH", url: "/me", data }),
    changePassword: (data) =>
      send({ method: "POST", url: "/auth/change-password", data }),
    addCompany: (data) => send({ method: "POST", url: "/companies", data }),
  };
};
