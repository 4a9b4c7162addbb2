export const settings = {
  title: "Settings",
  signedInWith: {
    current: "Signed in with eID",
    legacy: "Signed in with the older eID",
  },
  version: "Kuvert version {{version}}",
  notifications: {
    title: "Notifications",
    newPost: "New post",
    newPostHint: "Never shows the content",
    reminders: "Reminders",
    remindersHint: "If a letter stays unopened",
    mailboxes: "Mailboxes",
    mailboxCount: "{{enabledCount}} of {{totalCount}}",
    mailboxesHint: "Choose which mailboxes notify you on this device.",
    offTitle: "Notifications are off.",
    offMessage: "You are not told when post arrives.",
    search: "Search mailboxes",
    noMatch: "No mailbox has that name.",
    notSaved: "Changes to notifications take effect when you are online.",
  },
  pin: {
    change: "Change PIN",
    changed: "Your PIN has been changed",
  },
  sections: {
    security: "Lock and security",
    general: "General",
  },
  language: "Language",
  signOut: {
    action: "Sign out",
    title: "Sign out?",
    message:
      "All post is removed from this device. Your letters are safe in your mailbox, and you need eID to sign in again.",
    drafts_one: "1 draft is saved only on this device and will be lost.",
    drafts_other:
      "{{count}} drafts are saved only on this device and will be lost.",
  },
  security: {
    title: "Security",
    hint: "Sign-in, devices and blocking",
    offline: "This page may be out of date.",
    signIn: "Your sign-in",
    lastSignIn: "Last sign-in",
    method: "Signed in with",
    methods: {
      current: "The current eID",
      legacy: "The older eID",
    },
    devices: "Your devices",
    thisDevice: "This device",
    blocked: "Blocked",
    lastUsed: "Last used {{date}}",
    lost: "If you lose a device",
    lostStep1: "Open the citizen portal on any computer or phone.",
    lostStep2: "Sign in with eID, and choose “Block device”.",
    lostStep3:
      "The device loses access at once. Its post is removed the next time Kuvert opens online.",
    openPortal: "Open the citizen portal",
    lostEid: "Lost your eID too? Call support on {{phone}}.",
  },
};
