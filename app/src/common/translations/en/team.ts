export const team = {
  title: "Team",
  memberCount_one: "{{count}} member",
  memberCount_other: "{{count}} members",
  ownName: "{{name}} (you)",
  actionsFor: "Actions for {{name}}",
  offline: {
    title: "You are offline",
    message: "Inviting colleagues and changing the team need a connection.",
  },
  lastPlanner: {
    title: "A company needs a planner",
    message:
      "The only planner cannot leave or change role until there is another.",
  },
  invite: {
    action: "Invite",
    title: "Invite a colleague",
    submit: "Send invitation",
    sent: "Invitation sent to {{email}}.",
  },
  invitations: {
    title: "Invitations",
    expires: "Valid until {{time}}",
    empty: "No open invitations",
    emptyHint: "People you invite are listed here until they join.",
    resend: "Send again",
    resendHint: "The earlier code stops working.",
  },
  revoke: {
    action: "Revoke invitation",
    title: "Revoke this invitation?",
    message: "{{email}} will no longer be able to join with it.",
    done: "The invitation was revoked.",
  },
  role: {
    label: "Role",
    hint: {
      auditor: "Runs the audits assigned to them.",
      planner: "Also writes checklists, schedules audits and manages the team.",
    },
    make: {
      auditor: "Make auditor",
      planner: "Make planner",
    },
    done: {
      auditor: "{{name}} is now an auditor.",
      planner: "{{name}} is now a planner.",
    },
    ownTitle: "Give up your planner role?",
    ownMessage:
      "You will see only the audits assigned to you. Only another planner can undo this.",
  },
  remove: {
    action: "Remove from company",
    title: "Remove {{name}}?",
    message:
      "They lose access at once. Their synced work stays in the audits; work still on their device can be sent only if you invite them back.",
    ownMessage:
      "You lose access to this company at once. Only another planner can invite you back.",
    confirm: "Remove",
    done: "{{name}} was removed.",
  },
};
