import type { Company, User } from "@/domain/records";

import type { Account } from "./accountStorage";
import {
  countUnsent,
  countUnsentInClosedStore,
  resetUploadAttempts,
  type UnsentCounts,
} from "./companyStore";
import { applyUser, isMemberOf, withCompanies } from "./memberships";
import { type OpenWorkspace, openWorkspace } from "./openWorkspace";
import type { ServerSession } from "./serverSession";
import type { SessionContext } from "./SessionContext";
import type { SessionState, UnsentChanges } from "./SessionManager";
import { startSyncTriggers } from "./syncTriggers";

interface UserSessionOptions {
  context: SessionContext;
  server: ServerSession;
  account: Account;
  publishState: (state: SessionState) => void;
  /** Runs `task` after the current transition, unless the session has ended. */
  schedule: (task: () => Promise<void>) => void;
}

const waitForAbort = (signal: AbortSignal): Promise<void> =>
  new Promise((resolve) => signal.addEventListener("abort", () => resolve()));

/**
 * A signed-in user and the workspace of their active company. The caller runs
 * one method at a time.
 */
export class UserSession {
  readonly server: ServerSession;
  account: Account;
  private readonly context: SessionContext;
  private workspace: OpenWorkspace | null = null;
  private subscriptions: (() => void)[] = [];

  constructor(private readonly options: UserSessionOptions) {
    this.context = options.context;
    this.server = options.server;
    this.account = options.account;
  }

  /** Opens `companyId`, or explains that the user was removed from it. */
  async enterCompany(companyId: string | null): Promise<void> {
    await this.closeWorkspace();
    const { user, formerCompanies } = this.account;
    const formerCompany = formerCompanies.find(({ id }) => id === companyId);
    const company =
      user.companies.find(({ id }) => id === companyId) ?? user.companies[0];
    if (formerCompany || !company) {
      await this.context.media.files.clearCache();
      await this.publishNoCompany(formerCompany);
      return;
    }

    this.workspace = await this.openCompany(company);
    await this.updateAccount({ activeCompanyId: company.id });
    const { services } = this.workspace;
    await services.media.recoverCache().catch((error: unknown) => {
      this.context.core.errorLog.logError(error, "media");
    });
    this.subscriptions = [
      services.store.subscribe(({ entities }) => {
        if (entities.has("role")) this.publishSignedIn();
      }),
      startSyncTriggers(this.context, services),
    ];
    this.publishSignedIn();
  }

  async updateAccount(changes: Partial<Account>): Promise<void> {
    const account = { ...this.account, ...changes };
    await this.context.storage.saveAccount(account);
    this.account = account;
  }

  /** Takes over the name, companies and roles that the server reported. */
  async updateUser(user: User): Promise<void> {
    const { activeCompanyId } = this.account;
    if (!isMemberOf(user, activeCompanyId)) await this.closeWorkspace();
    this.account = await applyUser(this.context, this.account, user);
    if (this.workspace) this.publishSignedIn();
    else await this.enterCompany(activeCompanyId);
  }

  async flushEdits(): Promise<void> {
    await this.workspace?.services.unsavedEdits.flushAll();
  }

  /** Closes the workspace, also if an edit in memory cannot be written. */
  async closeWorkspace(): Promise<void> {
    const { workspace } = this;
    if (!workspace) return;
    await this.flushEdits().catch((error: unknown) => {
      this.context.core.errorLog.logError(error, "session");
    });
    this.workspace = null;
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    // Screens must stop reading from the store before it closes.
    this.options.publishState({ status: "starting" });
    await workspace.services.media.close();
    await workspace.close();
  }

  async listUnsentChanges(): Promise<UnsentChanges[]> {
    await this.flushEdits();
    const { user, formerCompanies } = this.account;
    const entries: UnsentChanges[] = [];
    for (const company of [...user.companies, ...formerCompanies]) {
      const counts = await this.countUnsentChanges(company);
      const isMember = isMemberOf(user, company.id);
      if (counts.count > 0) entries.push({ company, ...counts, isMember });
    }
    return entries;
  }

  async sendUnsentChanges(signal: AbortSignal): Promise<UnsentChanges[]> {
    const aborted = waitForAbort(signal);
    for (const { company, isMember } of await this.listUnsentChanges()) {
      if (!isMember || signal.aborted) continue;
      const activeWorkspace = this.findWorkspace(company);
      const workspace = activeWorkspace ?? (await this.openCompany(company));
      try {
        await resetUploadAttempts(workspace.services.store);
        await Promise.race([workspace.services.sync.sync(), aborted]);
      } finally {
        if (!activeWorkspace) await workspace.close();
      }
    }
    return this.listUnsentChanges();
  }

  private findWorkspace(company: Company): OpenWorkspace | null {
    const isActive = this.workspace?.services.store.companyId === company.id;
    return isActive ? this.workspace : null;
  }

  private countUnsentChanges(company: Company): Promise<UnsentCounts> {
    const workspace = this.findWorkspace(company);
    return workspace
      ? countUnsent(workspace.services.store)
      : countUnsentInClosedStore(this.context, this.account.user.id, company);
  }

  private openCompany(company: Company): Promise<OpenWorkspace> {
    return openWorkspace(this.context, {
      userId: this.account.user.id,
      company,
      authorize: this.server.authorize,
      onMembershipEnded: () =>
        this.options.schedule(() => this.leaveCompany(company.id)),
    });
  }

  private leaveCompany(companyId: string): Promise<void> {
    const { user } = this.account;
    const companies = user.companies.filter(({ id }) => id !== companyId);
    return this.updateUser(withCompanies(user, companies));
  }

  private publishSignedIn(): void {
    const { user, activeCompanyId } = this.account;
    const membership = user.companies.find(({ id }) => id === activeCompanyId);
    if (!this.workspace || !membership) return;
    const { services } = this.workspace;
    // The store's role is the one that its records were pulled with.
    const company = { ...membership, role: services.store.getRole() };
    const workspace = { ...services, user, company };
    this.options.publishState({ status: "signedIn", user, company, workspace });
  }

  private async publishNoCompany(formerCompany?: Company): Promise<void> {
    this.options.publishState({
      status: "noCompany",
      user: this.account.user,
      removedFrom: formerCompany
        ? {
            companyName: formerCompany.name,
            unsentCount: (await this.countUnsentChanges(formerCompany)).count,
          }
        : null,
    });
  }
}
