export const auth = {
  brand: {
    headline: "Leave the site with the report done.",
    summary:
      "Run checklists with no signal, capture evidence as you go and collect signatures on the spot.",
  },
  form: {
    email: "E-mail",
    emailInvalid: "Enter an e-mail address, like name@company.com.",
    password: "Password",
    currentPassword: "Current password",
    newPassword: "New password",
    passwordHint: "At least 10 characters.",
    passwordTooShort: "Use at least 10 characters.",
    passwordTooLong: "Use at most 72 characters; accented letters count twice.",
    showPassword: "Show password",
    hidePassword: "Hide password",
    name: "Your name",
    nameHint: "Colleagues see it on audits and reports.",
  },
  signIn: {
    title: "Sign in",
    message: "Use your work e-mail to open your audits.",
    submit: "Sign in",
    forgotPassword: "Forgot password?",
    invitationHint: "New here? Use your invitation code.",
    offline:
      "You are offline. Anyone who has signed in on this device before can still sign in.",
    connectionNeeded: "Connection needed for first sign-in",
    waitSeconds_one: "Too many attempts. Try again in {{count}} second.",
    waitSeconds_other: "Too many attempts. Try again in {{count}} seconds.",
    waitMinutes_one: "Too many attempts. Try again in {{count}} minute.",
    waitMinutes_other: "Too many attempts. Try again in {{count}} minutes.",
    sessionExpired:
      "Your session has ended. Sign in again; your work is safe on this device.",
    companyAdded: "{{company}} was added. Sign in again to open it.",
  },
  invitation: {
    title: "Accept invitation",
    message:
      "Enter the code from your invitation e-mail and choose a password.",
    code: "Invitation code",
    submit: "Create account",
    accountExists:
      "This e-mail already has an account. Sign in, then add the company with its code.",
    existingAccount:
      "Already have an account? Sign in, then enter the company code under Settings, Company setup.",
  },
  reset: {
    title: "Reset password",
    message:
      "We will e-mail you a code. The work on this device stays as it is.",
    sendCode: "Send code",
    haveCode: "I already have a code",
    codeSent: "If {{email}} has an account, look for the code in its inbox.",
    code: "Reset code",
    submit: "Set password and sign in",
    requestAgain: "Request a new code",
  },
  passwordChange: {
    title: "Change password",
    message:
      "Your other devices will ask you to sign in again. Their unsent work is kept.",
    offline: "Changing your password needs a connection.",
    wrongPassword: "This is not your current password.",
    done: "Your password was changed.",
  },
  companies: {
    title: "Company setup",
    listTitle: "Your companies",
    unsent_one:
      "{{name}} has {{count}} unsent change. Switch to that company to sync.",
    unsent_other:
      "{{name}} has {{count}} unsent changes. Switch to that company to sync.",
    switch: "Switch",
    add: "Add company",
    addMessage:
      "After adding a company you sign in again. Unsent changes stay on this device.",
    code: "Company code",
    codeHint: "It is in the company's invitation e-mail.",
    offline: "Adding a company needs a connection.",
  },
  noCompany: {
    title: "Choose a company",
    joinTitle: "Join a company",
    message:
      "{{email}} is not a member of any company. Ask a planner for an invitation.",
    removed: "You are no longer a member of {{company}}.",
    unsentKept_one:
      "Your unsent change stays on this device. It can be sent if a planner invites you back.",
    unsentKept_other:
      "Your {{count}} unsent changes stay on this device. They can be sent if a planner invites you back.",
  },
  logout: {
    button: "Logout",
    title: "Some work is not synced",
    message:
      "Changes that you keep on this device stay encrypted until you sign in here again. Colleagues cannot see them yet.",
    unsentCount_one: "{{count}} unsent change",
    unsentCount_other: "{{count}} unsent changes",
    rejectedCount_one: "{{count}} change was not accepted and stays here",
    rejectedCount_other: "{{count}} changes were not accepted and stay here",
    unsendableCount_one:
      "{{count}} change stays here: you are no longer a member",
    unsendableCount_other:
      "{{count}} changes stay here: you are no longer a member",
    offline: "You are offline, so these changes cannot be synced now.",
    syncFailed:
      "Not everything could be synced, so you are still signed in. Sync status in Settings gives the reason.",
    syncAndLogOut: "Sync and log out",
    keepOnDevice: "Log out, keep on device",
  },
};
