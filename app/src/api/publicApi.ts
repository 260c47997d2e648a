import type { HttpClient } from "./httpClient";
import type { RequestBody, ResponseBody } from "./operations";

type PublicOperation =
  | "signIn"
  | "refreshSession"
  | "signOut"
  | "acceptInvitation"
  | "requestPasswordReset"
  | "resetPassword";

/** The operations that need no session. */
export type PublicApi = {
  [Id in PublicOperation]: (body: RequestBody<Id>) => Promise<ResponseBody<Id>>;
} & { getLiveness(): Promise<void> };

export const createPublicApi = (http: HttpClient): PublicApi => {
  const post = <Body>(url: string, data: unknown): Promise<Body> =>
    http.send({ method: "POST", url, data });

  return {
    signIn: (body) => post("/auth/sign-in", body),
    refreshSession: (body) => post("/auth/refresh", body),
    signOut: (body) => post("/auth/sign-out", body),
    acceptInvitation: (body) => post("/auth/accept-invitation", body),
    requestPasswordReset: (body) => post("/auth/forgot-password", body),
    resetPassword: (body) => post("/auth/reset-password", body),
    getLiveness: () => http.send({ method: "GET", url: "/healthz" }),
  };
};
