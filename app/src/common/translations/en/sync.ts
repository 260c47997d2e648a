export const sync = {
  button: {
    label: "Sync",
    pending_one: "{{count}} change to send",
    pending_other: "{{count}} changes to send",
    problems_one: "{{count}} change needs attention",
    problems_other: "{{count}} changes need attention",
    offline: "You are offline. Your work is saved on this device.",
  },
  lastSync: {
    at: "Last synced {{time}}",
    offlineAt: "Offline · last synced {{time}}",
    failedAt: "Sync failed · last synced {{time}}",
    never: "Not synced yet",
  },
};
