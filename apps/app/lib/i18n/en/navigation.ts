export const navigation = {
  systemFolder: {
    inbox: "Inbox",
    sent: "Sent",
    archive: "Archive",
    trash: "Trash",
  },
  tab: {
    index: "Inbox",
    folders: "Folders",
    search: "Search",
    settings: "Settings",
  },
  write: "Write",
  yourFolders: "Your folders",
  editFolders: "Edit folders",
  emptyPane: {
    title: "No letter is open",
    message: "Choose a letter in the list to read it here.",
  },
};
