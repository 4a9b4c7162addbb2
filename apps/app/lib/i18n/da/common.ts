import type { common as english } from "../en/common";

export const common: typeof english = {
  appName: "Kuvert",
  back: "Tilbage",
  cancel: "Annuller",
  clearSearch: "Ryd søgning",
  close: "Luk",
  delete: "Slet",
  done: "Færdig",
  errorCode: "Fejlkode {{code}}",
  loading: "Henter",
  ok: "OK",
  openSettings: "Åbn indstillinger",
  tryAgain: "Prøv igen",
  undo: "Fortryd",
  date: {
    today: "I dag",
    yesterday: "I går",
    earlierThisMonth: "Tidligere på måneden",
    dateAndTime: "{{date}} kl.\u00a0{{time}}",
    danishTime: "{{time}} dansk tid",
  },
};
