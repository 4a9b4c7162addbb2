export const search = {
  label: "Search your post",
  offline: "Searching only subjects and senders saved on this device.",
  resultCount_one: "{{count}} result",
  resultCount_other: "{{count}} results",
  moreResults: "More than {{count}} results",
  start: {
    title: "Find a letter",
    message:
      "Search every folder by sender, by subject, or by a word in the letter or its PDF files.",
  },
  empty: {
    title: "No results",
    message:
      "No letter contains “{{query}}”. Try fewer words, or only part of a word.",
    offlineMessage:
      "No saved subject or sender contains “{{query}}”. Search again when you are online.",
  },
};
