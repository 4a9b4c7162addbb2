import type { folders as english } from "../en/folders";

export const folders: typeof english = {
  unread_one: "{{count}} ulæst",
  unread_other: "{{count}} ulæste",
  drafts_one: "{{count}} kladde",
  drafts_other: "{{count}} kladder",
  trashRetention: "Slettes efter {{days}} dage",
  newFolder: "Ny mappe",
  create: "Opret mappe",
  createAndMove: "Opret og flyt",
  edit: "Rediger {{name}}",
  rename: "Omdøb",
  renameTitle: "Omdøb mappe",
  delete: "Slet mappe",
  deleteTitle: "Vil du slette “{{name}}”?",
  deleteMessage:
    "Brevene i mappen flyttes til indbakken. Ingen bliver slettet.",
  name: {
    label: "Mappens navn",
    required: "Giv mappen et navn.",
    too_long: "Navnet må højst have {{maxCharacters}} tegn.",
    name_taken: "Der er allerede en mappe med det navn. Vælg et andet.",
    too_many: "En postkasse kan højst have {{maxCount}} mapper. Slet en først.",
    invalid: "Navnet har et tegn, der ikke kan bruges.",
  },
  toast: {
    created: "Mappen “{{name}}” er oprettet",
    renamed: "Mappen hedder nu “{{name}}”",
    deleted: "Mappen er slettet",
    deletedAndMoved_one:
      "Mappen er slettet. {{count}} brev er flyttet til indbakken",
    deletedAndMoved_other:
      "Mappen er slettet. {{count}} breve er flyttet til indbakken",
  },
  moveTitle_one: "Flyt brev til",
  moveTitle_other: "Flyt {{count}} breve til",
};
