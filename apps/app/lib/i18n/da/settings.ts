import type { settings as english } from "../en/settings";

export const settings: typeof english = {
  title: "Indstillinger",
  signedInWith: {
    current: "Logget ind med eID",
    legacy: "Logget ind med det gamle eID",
  },
  version: "Kuvert version {{version}}",
  notifications: {
    title: "Notifikationer",
    newPost: "Ny post",
    newPostHint: "Viser aldrig indholdet",
    reminders: "På\u00admindelser",
    remindersHint: "Hvis et brev ikke åbnes",
    mailboxes: "Postkasser",
    mailboxCount: "{{enabledCount}} af {{totalCount}}",
    mailboxesHint: "Vælg, hvilke postkasser du får besked om på denne enhed.",
    offTitle: "Notifikationer er slået fra.",
    offMessage: "Du får ikke besked, når der kommer post.",
    search: "Søg i postkasser",
    noMatch: "Ingen postkasse har det navn.",
    notSaved: "Ændringer af notifikationer træder i kraft, når du er online.",
  },
  pin: {
    change: "Skift pinkode",
    changed: "Din pinkode er ændret",
  },
  sections: {
    security: "Lås og sikkerhed",
    general: "Generelt",
  },
  language: "Sprog",
  signOut: {
    action: "Log ud",
    title: "Vil du logge ud?",
    message:
      "Al post fjernes fra denne enhed. Dine breve ligger sikkert i din postkasse, og du skal bruge eID for at logge ind igen.",
    drafts_one: "1 kladde er kun gemt på denne enhed og går tabt.",
    drafts_other: "{{count}} kladder er kun gemt på denne enhed og går tabt.",
  },
  security: {
    title: "Sikkerhed",
    hint: "Login, enheder og spærring",
    offline: "Siden er måske ikke opdateret.",
    signIn: "Dit login",
    lastSignIn: "Seneste login",
    method: "Logget ind med",
    methods: {
      current: "Det nuværende eID",
      legacy: "Det gamle eID",
    },
    devices: "Dine enheder",
    thisDevice: "Denne enhed",
    blocked: "Spærret",
    lastUsed: "Sidst brugt {{date}}",
    lost: "Hvis du mister en enhed",
    lostStep1: "Åbn borgerportalen på en computer eller telefon.",
    lostStep2: "Log ind med eID, og vælg “Spær enhed”.",
    lostStep3:
      "Enheden mister straks adgangen. Posten på den fjernes, næste gang Kuvert åbnes med forbindelse.",
    openPortal: "Åbn borgerportalen",
    lostEid: "Har du også mistet dit eID? Ring til supporten på {{phone}}.",
  },
};
