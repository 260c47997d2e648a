export const settings = {
  version: "Clausemark {{version}}",
  account: {
    editProfile: "Edit profile",
  },
  company: {
    code: "Company code {{code}}",
    setupHint: "Switch company or add one",
    teamHint: "Invite colleagues and set their roles",
  },
  sync: {
    title: "Sync and media",
    automatic: "Sync automatically",
    automaticHint: "Whenever there is a connection",
    status: "Sync status",
    statusHint: "Waiting changes, uploads and errors",
  },
  mediaQuality: {
    title: "Media quality",
    low: "Data saver",
    lowHint: "Smaller photos and 480p video, for slow connections",
    standard: "Standard",
    standardHint: "Readable documents and 720p video",
    high: "High",
    highHint: "The finest detail and 1080p video, in larger files",
  },
  display: {
    title: "Display and reports",
    system: "Same as device",
  },
  language: {
    title: "Language",
    mail: "Language of e-mails",
    en: "English",
    es: "Español",
  },
  theme: {
    title: "Theme",
    light: "Light",
    dark: "Dark",
  },
  paperSize: {
    title: "Paper size",
    a4: "A4",
    letter: "US Letter",
  },
};
