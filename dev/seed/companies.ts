import type { Role } from "@/domain/records";

import {
  type ApiClient,
  createApiClient,
  type Credentials,
  sendRequest,
} from "./apiClient";

export interface UserDraft extends Credentials {
  displayName: string;
}

export interface CompanyDraft {
  name: string;
  code: string;
  /** A member whose e-mail address is already known keeps that account. */
  members: (UserDraft & { role: Role })[];
}

/** An API client that also holds what the sign-in form needs. */
export type SeededUser = ApiClient & UserDraft;

/** Uses a route that only the development server has. */
export async function createCompany(
  apiUrl: string,
  draft: CompanyDraft,
): Promise<{ id: string; code: string; name: string }> {
  return sendRequest("POST", `${apiUrl}/dev/companies`, draft);
}

export async function signInMember(
  apiUrl: string,
  companyId: string,
  user: UserDraft,
): Promise<SeededUser> {
  return { ...user, ...(await createApiClient(apiUrl, user, companyId)) };
}
