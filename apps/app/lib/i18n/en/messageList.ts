export const messageList = {
  filter: { all: "All", unread: "Unread", flagged: "Flagged" },
  refresh: "Refresh",
  refreshed: "The list is up to date",
  trashNote: "Letters in Trash are deleted for good after {{days}}\u00a0days.",
  row: {
    to: "To {{name}}",
    unopened: "Unopened",
    opened: "Opened",
    flagged: "Flagged",
    hasAttachments: "Has attachments",
    appointment: "Appointment {{date}}",
  },
  tag: {
    replyBy: "Reply by {{date}}",
    urgent: "Urgent: reply by {{date}}",
    replied: "Replied",
    deadlinePassed: "Deadline passed",
    legalNotice: "Legal notice",
    forwardedBy: "Forwarded by {{name}}",
    sent: "Sent",
    receivedBy: "Received by {{name}}",
    daysLeft_one: "{{count}} day left",
    daysLeft_other: "{{count}} days left",
  },
  action: {
    flag: "Flag",
    unflag: "Unflag",
    move: "Move",
    trash: "Delete",
    restore: "Restore",
    purge: "Delete for good",
    select: "Select",
  },
  selection: {
    count_one: "{{count}} selected",
    count_other: "{{count}} selected",
    cancel: "Cancel selection",
  },
  toast: {
    moved_one: "Letter moved to {{folder}}",
    moved_other: "{{count}} letters moved to {{folder}}",
    restored_one: "Letter restored",
    restored_other: "{{count}} letters restored",
    purged_one: "Letter deleted for good",
    purged_other: "{{count}} letters deleted for good",
  },
  purge: {
    title_one: "Delete this letter for good?",
    title_other: "Delete {{count}} letters for good?",
    message_one:
      "“{{subject}}” and its attachments are deleted. This cannot be undone.",
    message_other:
      "The letters and their attachments are deleted. This cannot be undone.",
  },
  empty: {
    inbox: {
      title: "No post yet",
      message:
        "When a public authority writes to you, the letter arrives here.",
    },
    sent: {
      title: "Nothing sent yet",
      message: "Messages, replies and drafts are kept here.",
    },
    archive: {
      title: "The archive is empty",
      message: "Letters that are moved here are kept, out of the Inbox.",
    },
    trash: {
      title: "Trash is empty",
      message: "Deleted letters wait here, so that they can be restored.",
    },
    custom: {
      title: "This folder is empty",
      message: "Letters that are moved to this folder show here.",
    },
    unread: {
      title: "No unread post",
      message: "Every letter here has been opened.",
    },
    flagged: {
      title: "No flagged post",
      message: "Flag a letter to find it quickly again.",
    },
  },
};
