export const findings = {
  title: "Findings",
  finding: "Finding",
  description: "Finding description",
  descriptionPlaceholder:
    "What did you see, and which requirement does it miss?",
  severity: "Severity",
  add: "Add finding",
  addAnother: "Add another finding",
  dictate: "Dictate finding",
  addGeneral: "Add general finding",
  general: "General finding",
  generalTitle: "General findings",
  generalHint: "These belong to the audit as a whole, not to one question.",
  required:
    "A negative result needs a finding. Describe it, or change the result.",
  emptyDescription:
    "A finding needs a description, so the last wording is kept.",
  needsReview: "To review",
  needsReviewHint:
    "The negative result behind this finding was replaced by a colleague's answer.",
  actions: "Actions for finding {{reference}}",
  discard: "Discard finding",
  delete: "Delete finding",
  deleteTitle: "Delete finding {{reference}}?",
  deleteMessage:
    "It leaves the report for good. Its evidence stays on the question.",
  deleted_one: "{{count}} deleted finding",
  deleted_other: "{{count}} deleted findings",
  deletedHint:
    "These wordings are not in the report. To use one again, copy it into a new finding.",
  revisions: "Earlier wordings",
  currentRevision: "Current",
  filter: "Filter by severity",
  all: "All",
  emptyTitle: "No findings so far",
  emptyMessage:
    "A finding appears here as soon as you describe it on a question.",
  emptyClosed: "This audit was closed without findings.",
  noMatch: "No findings of this severity",
};
