import type { StoreApi } from "zustand/vanilla";

import type { RequestBody } from "@/api/operations";
import type { Company, User } from "@/domain/records";

import type { PreferencesManager } from "./preferences";
import type { Workspace } from "./Workspace";

/** Why the sign-in screen is shown, when the user did not just log out. */
export type SignOutNotice =
  { kind: "sessionExpired" } | { kind: "companyAdded"; companyName: string };

export interface SignedOutState {
  status: "signedOut";
  /** The account that was last used on this device. */
  lastAccount: { email: string; companyName: string | null } | null;
  notice: SignOutNotice | null;
}

export interface SignedInState {
  status: "signedIn";
  user: User;
  company: Company;
  workspace: Workspace;
}

/** Signed in, but no longer a member of the active company, or of any. */
export interface NoCompanyState {
  status: "noCompany";
  user: User;
  removedFrom: { companyName: string; unsentCount: number } | null;
}

export type SessionState =
  | { status: "starting" }
  | SignedOutState
  | SignedInState
  | NoCompanyState
  /** Local data could not be opened. `start` tries again. */
  | { status: "failed" };

export interface UnsentChanges {
  company: Company;
  /** Queued changes and media files that the server does not hold yet. */
  count: number;
  /** The part of `count` that was refused, which a sync does not send. */
  rejectedCount: number;
  /** False once the user was removed from the company. */
  isMember: boolean;
}

export interface Credentials {
  email: string;
  password: string;
}

/** Methods reject with an `ApiError` or an `OfflineSignInError`. */
export interface SessionManager {
  store: StoreApi<SessionState>;
  preferences: PreferencesManager;
  /** Loads preferences and restores the session. Never rejects. */
  start(): Promise<void>;
  /** Closes the workspace and keeps the session, as quitting the app does. */
  stop(): Promise<void>;
  signIn(credentials: Credentials): Promise<void>;
  acceptInvitation(body: RequestBody<"acceptInvitation">): Promise<void>;
  requestPasswordReset(email: string): Promise<void>;
  /** Sets the password and signs in with it. */
  resetPassword(body: RequestBody<"resetPassword">): Promise<void>;
  changePassword(body: RequestBody<"changePassword">): Promise<void>;
  updateProfile(body: RequestBody<"updateCurrentUser">): Promise<void>;
  /** Reads the user's companies and roles from the server. */
  reloadUser(): Promise<void>;
  switchCompany(companyId: string): Promise<void>;
  /** Joins a company by its code, then signs out. */
  addCompany(code: string): Promise<void>;
  /** Lists the user's companies that have unsent changes on this device. */
  listUnsentChanges(): Promise<UnsentChanges[]>;
  /** Syncs those companies and resolves with what is still unsent. */
  sendUnsentChanges(signal: AbortSignal): Promise<UnsentChanges[]>;
  /** Deletes the tokens. Local data stays, encrypted. */
  signOut(): Promise<void>;
}
