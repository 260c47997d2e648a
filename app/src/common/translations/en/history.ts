export const history = {
  title: "History",
  hint: "This device keeps the last 50 saves. Answers replaced by a colleague are kept for good.",
  emptyTitle: "No snapshots yet",
  emptyMessage:
    "Each answer that you save keeps a snapshot of the whole audit here.",
  entry: {
    save: "Question {{number}} saved",
    conflict: "Question {{number}}: replaced answer",
    beforeRestore: "Before a restore",
    restore_one: "{{count}} answer restored",
    restore_other: "{{count}} answers restored",
  },
  preview: {
    title: "Restore this snapshot?",
    readOnlyTitle: "Snapshot",
    same: "The answers are the same as in this snapshot.",
    differences_one:
      "{{count}} answer differs. Your current answers are kept as a new snapshot.",
    differences_other:
      "{{count}} answers differ. Your current answers are kept as a new snapshot.",
    now: "Now",
    inSnapshot: "In this snapshot",
    replaceColleague: "Replace the answer of {{name}}",
    restore: "Restore",
    restored: "Snapshot restored",
  },
  conflict: {
    banner: "{{name}} also answered this question.",
    ownBanner: "You also answered this question on another device.",
    compare: "Compare",
    title: "Two answers to question {{number}}",
    hint: "Keep one. The other stays in History.",
    current: "Current answer",
    displaced: "Replaced answer",
    keep: "Keep this answer",
    notice_one: "{{count}} question was answered by two auditors.",
    notice_other: "{{count}} questions were answered by two auditors.",
  },
};
