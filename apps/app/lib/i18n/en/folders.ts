export const folders = {
  unread_one: "{{count}} unread",
  unread_other: "{{count}} unread",
  drafts_one: "{{count}} draft",
  drafts_other: "{{count}} drafts",
  trashRetention: "Deleted after {{days}} days",
  newFolder: "New folder",
  create: "Create folder",
  createAndMove: "Create and move",
  edit: "Edit {{name}}",
  rename: "Rename",
  renameTitle: "Rename folder",
  delete: "Delete folder",
  deleteTitle: "Delete “{{name}}”?",
  deleteMessage:
    "The letters in the folder move to the Inbox. No letter is deleted.",
  name: {
    label: "Folder name",
    required: "Give the folder a name.",
    too_long: "The name can have at most {{maxCharacters}} characters.",
    name_taken: "A folder already has this name. Choose another.",
    too_many:
      "A mailbox can have at most {{maxCount}} folders. Delete one first.",
    invalid: "The name has a character that cannot be used.",
  },
  toast: {
    created: "Folder “{{name}}” created",
    renamed: "Folder renamed to “{{name}}”",
    deleted: "Folder deleted",
    deletedAndMoved_one: "Folder deleted. {{count}} letter moved to the Inbox",
    deletedAndMoved_other:
      "Folder deleted. {{count}} letters moved to the Inbox",
  },
  moveTitle_one: "Move letter to",
  moveTitle_other: "Move {{count}} letters to",
};
