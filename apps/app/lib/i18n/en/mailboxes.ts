export const mailboxes = {
  title: "Mailboxes",
  switchLabel: "{{name}}, switch mailbox",
  unread_one: "{{count}} unread",
  unread_other: "{{count}} unread",
  unreadElsewhere_one: "{{count}} unread elsewhere",
  unreadElsewhere_other: "{{count}} unread elsewhere",
  ownPost: "Your own post",
  access: { read: "Reading access only", full: "Read and write" },
  group: {
    delegated: "People you read for",
    organisation: "Companies and associations",
  },
  search: "Search mailboxes",
  noMatch: "No mailbox matches “{{query}}”.",
  showMore: "Show more ({{remaining}})",
  switched: "Showing the mailbox of {{name}}",
  revoked: {
    title: "Your access has ended",
    manyOwners: "{{total}} people or companies",
    message:
      "You can no longer read the post of {{name}}, so we removed it from this device. Ask them for access again if you still need it.",
  },
};
