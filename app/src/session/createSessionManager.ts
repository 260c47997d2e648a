import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";

import { ApiError } from "@/api/ApiError";
import { createHttpClient } from "@/api/httpClient";
import { createPublicApi } from "@/api/publicApi";
import type { CorePlatform } from "@/platform/core/CorePlatform";
import type { MediaPlatform } from "@/platform/media/MediaPlatform";

import { type Account, createAccountStorage } from "./accountStorage";
import {
  authenticate,
  type Authentication,
  saveServerSession,
} from "./authenticate";
import { withCompanies } from "./memberships";
import { createPasswordVerifier } from "./passwordVerifier";
import { createPreferencesManager } from "./preferences";
import { createServerSession } from "./serverSession";
import type { SessionContext } from "./SessionContext";
import type {
  Credentials,
  SessionManager,
  SessionState,
  SignedOutState,
  SignOutNotice,
} from "./SessionManager";
import { UserSession } from "./UserSession";

interface SessionDependencies {
  apiUrl: string;
  core: CorePlatform;
  media: MediaPlatform;
}

const toSignedOutState = (
  account: Account | undefined,
  notice: SignOutNotice | null,
): SignedOutState => {
  if (!account) return { status: "signedOut", lastAccount: null, notice };
  const { email, companies } = account.user;
  const company = companies.find(({ id }) => id === account.activeCompanyId);
  const lastAccount = { email, companyName: company?.name ?? null };
  return { status: "signedOut", lastAccount, notice };
};

export const createSessionManager = ({
  apiUrl,
  core,
  media,
}: SessionDependencies): SessionManager => {
  const http = createHttpClient(apiUrl, core.network.httpAdapter);
  const publicApi = createPublicApi(http);
  const storage = createAccountStorage(core);
  const preferences = createPreferencesManager(core.preferenceStore);
  const context: SessionContext = { core, media, http, storage, preferences };
  const store = createStore<SessionState>(() => ({ status: "starting" }));
  const publishState = (state: SessionState) => store.setState(state, true);
  const enqueue = pLimit(1);
  let current: UserSession | null = null;

  const getSession = (): UserSession => {
    if (!current) throw new ApiError("unauthenticated");
    return current;
  };

  /** Runs state changes one at a time. One that breaks off shows `failed`. */
  const runTransition = (task: () => Promise<void>): Promise<void> =>
    enqueue(async () => {
      try {
        await task();
      } catch (error) {
        if (store.getState().status !== "starting") throw error;
        core.errorLog.logError(error, "session");
        publishState({ status: "failed" });
      }
    });

  const endSession = async (notice: SignOutNotice | null): Promise<void> => {
    const session = getSession();
    await session.closeWorkspace();
    // A workspace that failed to open has not cleared the cache.
    await media.files.clearCache();
    await storage.saveLastUse(session.account, false);
    await session.server.end();
    current = null;
    publishState(toSignedOutState(session.account, notice));
  };

  const beginSession = async (authentication: Authentication) => {
    const { account, tokens, credentials } = authentication;
    const schedule = (task: () => Promise<void>): void => {
      runTransition(async () => {
        if (current === session) await task();
      }).catch((error: unknown) => {
        core.errorLog.logError(error, "session");
      });
    };
    const server = createServerSession({
      http,
      storage,
      userId: account.user.id,
      tokens,
      credentials,
      onRenewed: (user) => schedule(() => session.updateUser(user)),
      onRefused: (isPasswordRefused) =>
        schedule(async () => {
          if (isPasswordRefused)
            await session.updateAccount({ verifier: null });
          await endSession({ kind: "sessionExpired" });
        }),
    });
    const session: UserSession = new UserSession({
      context,
      server,
      account,
      publishState,
      schedule,
    });
    await storage.saveLastUse(account, true);
    current = session;
    publishState({ status: "starting" });
    await session.enterCompany(account.activeCompanyId);
  };

  const closeSession = async (): Promise<void> => {
    const session = current;
    current = null;
    await session?.closeWorkspace();
    publishState({ status: "starting" });
  };

  const restoreSession = async (): Promise<void> => {
    await closeSession();
    await preferences.load();
    const lastUse = await storage.findLastUse();
    if (!lastUse?.isSignedIn) {
      await media.files.clearCache();
      publishState(toSignedOutState(lastUse?.account, null));
      return;
    }
    const { account } = lastUse;
    const tokens = await storage.findTokens(account.user.id);
    await beginSession({ account, tokens, credentials: null });
  };

  const signOut = async (): Promise<void> => {
    if (!current && store.getState().status === "failed") {
      // The stored session was unreadable. The next launch must not restore it.
      await storage.deleteLastUse();
      await media.files.clearCache();
      publishState(toSignedOutState(undefined, null));
      return;
    }
    await getSession().flushEdits();
    await endSession(null);
  };

  const signInWith = (verify: () => Promise<Authentication>): Promise<void> =>
    runTransition(async () => {
      // A second tap on the button queues a second sign-in.
      if (!current) await beginSession(await verify());
    });

  const signIn = (credentials: Credentials): Promise<void> =>
    signInWith(() => authenticate(context, credentials));

  /** Sends a request outside the queue, then applies its result inside it. */
  const applyResponse = async <Response>(
    send: (session: UserSession) => Promise<Response>,
    apply: (session: UserSession, response: Response) => Promise<void>,
  ): Promise<void> => {
    const session = getSession();
    const response = await send(session);
    await runTransition(async () => {
      if (current === session) await apply(session, response);
    });
  };

  return {
    store,
    preferences,
    start: () => runTransition(restoreSession),
    stop: () => runTransition(closeSession),
    signIn,
    acceptInvitation: (body) =>
      signInWith(async () => {
        const session = await publicApi.acceptInvitation(body);
        return saveServerSession(context, session, body.password);
      }),
    requestPasswordReset: (email) => publicApi.requestPasswordReset({ email }),
    async resetPassword(body) {
      await publicApi.resetPassword(body);
      await signIn({ email: body.email, password: body.password });
    },
    changePassword: (body) =>
      applyResponse(
        ({ server }) => server.api.changePassword(body),
        async (session) =>
          session.updateAccount({
            verifier: await createPasswordVerifier(body.password, core.random),
          }),
      ),
    updateProfile: (body) =>
      applyResponse(
        ({ server }) => server.api.updateCurrentUser(body),
        (session, user) => session.updateUser(user),
      ),
    reloadUser: () =>
      applyResponse(
        ({ server }) => server.api.getCurrentUser(),
        (session, user) => session.updateUser(user),
      ),
    switchCompany: (companyId) =>
      runTransition(async () => {
        await getSession().flushEdits();
        await getSession().enterCompany(companyId);
      }),
    addCompany: (code) =>
      applyResponse(
        ({ server }) => server.api.addCompany({ code }),
        async (session, company) => {
          await session.flushEdits();
          const { user, formerCompanies } = session.account;
          const isOther = ({ id }: { id: string }) => id !== company.id;
          await session.updateAccount({
            user: withCompanies(user, [
              ...user.companies.filter(isOther),
              company,
            ]),
            formerCompanies: formerCompanies.filter(isOther),
            activeCompanyId: company.id,
          });
          await endSession({ kind: "companyAdded", companyName: company.name });
        },
      ),
    listUnsentChanges: () => enqueue(() => getSession().listUnsentChanges()),
    sendUnsentChanges: (signal) =>
      enqueue(() => getSession().sendUnsentChanges(signal)),
    signOut: () => runTransition(signOut),
  };
};
