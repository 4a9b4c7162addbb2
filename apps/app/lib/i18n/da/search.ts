import type { search as english } from "../en/search";

export const search: typeof english = {
  label: "Søg i din post",
  offline: "Der søges kun i emner og afsendere, som er gemt på enheden.",
  resultCount_one: "{{count}} resultat",
  resultCount_other: "{{count}} resultater",
  moreResults: "Mere end {{count}} resultater",
  start: {
    title: "Find et brev",
    message:
      "Søg i alle mapper efter afsender, emne eller et ord i brevet eller dets PDF-filer.",
  },
  empty: {
    title: "Ingen resultater",
    message:
      "Ingen breve indeholder “{{query}}”. Prøv med færre ord eller kun en del af et ord.",
    offlineMessage:
      "Ingen gemte emner eller afsendere indeholder “{{query}}”. Søg igen, når du er online.",
  },
};
