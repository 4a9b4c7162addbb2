import type { navigation as english } from "../en/navigation";

export const navigation: typeof english = {
  systemFolder: {
    inbox: "Indbakke",
    sent: "Sendt",
    archive: "Arkiv",
    trash: "Papirkurv",
  },
  tab: {
    index: "Indbakke",
    folders: "Mapper",
    search: "Søg",
    settings: "Indstillinger",
  },
  write: "Skriv",
  yourFolders: "Dine mapper",
  editFolders: "Rediger mapper",
  emptyPane: {
    title: "Intet brev er åbent",
    message: "Vælg et brev på listen for at læse det her.",
  },
};
