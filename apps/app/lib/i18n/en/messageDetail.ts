export const messageDetail = {
  header: {
    verified: "Verified public authority",
    to: "To {{name}}",
    from: "From {{name}}",
  },
  action: { reply: "Reply", forward: "Forward" },
  deadline: {
    open: "Reply by {{date}}",
    urgent: "Urgent.",
    replied: "Replied.",
    passed: "Deadline passed.",
    wasDue: "It was {{date}}.",
    isDue: "Deadline: {{date}}",
    wasDueCanReply: "It was {{date}}. You can still reply.",
  },
  trash: {
    title: "In Trash.",
    daysLeft_one: "It will be deleted for good within {{count}} day.",
    daysLeft_other: "It will be deleted for good in {{count}}\u00a0days.",
  },
  legalNotice: {
    title: "This is a legal notice",
    explanation:
      "When you open this letter from {{sender}}, it counts as being served on you. The sender is told the time, and deadlines can run from then.",
    organisationExplanation:
      "When you open this letter from {{sender}}, it counts as being served on {{owner}}. The sender is told the time, and deadlines can run from then.",
    cancelNote:
      "If you cancel, the letter stays unopened. The sender can then serve it in another way.",
    offline: "You need a connection to open it, so that the time is recorded.",
    open: "Open the letter",
    bannerTitle: "Legal notice.",
    served: "Served {{date}}",
    recording: "The time of service is being recorded.",
    notServed: "Not served yet.",
    notServedByDelegate:
      "Not served yet. It does not count as service that you read it.",
  },
  original: {
    title: "Official version",
    textTitle: "Text from the letter",
    textNote:
      "The text below is taken from the PDF. Tables and pictures can be missing from it.",
    pending:
      "The text is being prepared. You can open the official version now.",
    noText: "This letter is a document with no text that can be shown here.",
    read: "Read the document",
    source: "Original file: {{name}}",
  },
  wideTable: "Scroll sideways to see the whole table.",
  noBody: "This letter has no text.",
  noReply: "The sender does not accept replies to this letter.",
  links: "Links from the sender",
  attachmentCount_one: "{{count}} attachment",
  attachmentCount_other: "{{count}} attachments",
  seenBy: "Seen by {{name}}",
  forward: {
    by: "Forwarded by {{name}}",
    original: "Letter from {{sender}}, {{date}}",
  },
  quote: "{{name}} wrote on {{date}}",
  thread: { title: "Conversation", current: "This letter" },
  receipt: {
    sent: "Sent",
    sentBy: "Sent by {{name}}",
    received: "Received by {{name}}",
    waiting: "Waiting for {{name}}",
    waitingDetail: "The time is shown here when they have collected it.",
    share: "Share receipt",
    text: {
      title: "Receipt from Kuvert: {{subject}}",
      sent: "Sent: {{date}} ({{timestamp}})",
      received: "Received by the authority: {{date}} ({{timestamp}})",
      from: "From: {{name}}",
      author: "Written by: {{name}}",
      to: "To: {{name}}",
      topic: "Topic: {{topic}}",
      forwarded: "Forwarded letter: {{subject}}, from {{name}}",
      reference: "Reference: {{id}}",
      files: "Files:",
    },
  },
  otherMailbox: {
    title: "This letter is in another mailbox",
    message: "It belongs to {{name}}. Switch mailbox to read it.",
    switch: "Switch mailbox",
  },
  draft: {
    title: "This message has not been sent",
    open: "Open the draft",
  },
};
