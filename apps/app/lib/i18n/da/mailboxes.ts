import type { mailboxes as english } from "../en/mailboxes";

export const mailboxes: typeof english = {
  title: "Postkasser",
  switchLabel: "{{name}}, skift postkasse",
  unread_one: "{{count}} ulæst",
  unread_other: "{{count}} ulæste",
  unreadElsewhere_one: "{{count}} ulæst andre steder",
  unreadElsewhere_other: "{{count}} ulæste andre steder",
  ownPost: "Din egen post",
  access: { read: "Kun læseadgang", full: "Læs og skriv" },
  group: {
    delegated: "Personer, du læser for",
    organisation: "Virksomheder og foreninger",
  },
  search: "Søg i postkasser",
  noMatch: "Ingen postkasse passer til “{{query}}”.",
  showMore: "Vis flere ({{remaining}})",
  switched: "Viser postkassen for {{name}}",
  revoked: {
    title: "Din adgang er ophørt",
    manyOwners: "{{total}} personer eller virksomheder",
    message:
      "Du kan ikke længere læse post for {{name}}, så vi har fjernet den fra denne enhed. Bed om adgang igen, hvis du stadig har brug for den.",
  },
};
