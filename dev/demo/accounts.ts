import type { UserDraft } from "../seed/companies";

export const DEMO_PASSWORD = "clausemark-demo";

function defineUser(displayName: string, mailbox: string): UserDraft {
  return {
    displayName,
    email: `${mailbox}@example.com`,
    password: DEMO_PASSWORD,
  };
}

export const demoUsers = {
  leadAuditor: defineUser("Lead Auditor", "lead"),
  qualityAuditor: defineUser("Quality Auditor", "quality"),
  environmentAuditor: defineUser("Environment Auditor", "environment"),
  /** The only member of the empty company. */
  newPlanner: defineUser("New Planner", "new"),
};

export type DemoUserKey = keyof typeof demoUsers;
