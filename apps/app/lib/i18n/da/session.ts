import type { session as english } from "../en/session";

export const session: typeof english = {
  signIn: "Log ind med eID",
  signInLegacy: "Brug det gamle eID",
  signInAgain: "Log ind igen",
  signInAgainWithEid: "Log ind igen med eID",
  notNow: "Ikke nu",
  welcome: {
    title: "Din post fra det offentlige",
    read: "Læs og besvar breve ét sted",
    authorities: "Kun post fra offentlige myndigheder",
    others: "Læs for en pårørende eller din virksomhed",
  },
  pin: {
    choose: "Vælg en pinkode",
    chooseHint: "Du bruger de fire cifre til at åbne Kuvert.",
    chooseNew: "Vælg en ny pinkode",
    repeat: "Gentag din pinkode",
    repeatHint: "Indtast de samme fire cifre igen.",
    mismatch: "Pinkoderne var ikke ens. Prøv igen.",
    startOver: "Start forfra",
    enter: "Indtast din pinkode",
    enterCurrent: "Nuværende pinkode",
    wrong_one: "Forkert pinkode. Ved næste fejl bliver du logget ud.",
    wrong_other: "Forkert pinkode. {{count}} forsøg tilbage.",
    progress: "{{enteredCount}} af {{length}} cifre indtastet",
    deleteDigit: "Slet ciffer",
    forgot: "Glemt din pinkode?",
    forgotMessage:
      "Log ind med eID, og vælg en ny pinkode. Du beholder din post og dine kladder.",
  },
  biometrics: {
    title: "Lås hurtigere op",
    message: {
      face: "Åbn Kuvert med dit ansigt i stedet for at taste pinkoden. Pinkoden virker altid.",
      fingerprint:
        "Åbn Kuvert med dit fingeraftryk i stedet for at taste pinkoden. Pinkoden virker altid.",
    },
    unlock: {
      face: "Lås op med dit ansigt",
      fingerprint: "Lås op med dit fingeraftryk",
    },
    enable: "Slå til",
    prompt: "Lås Kuvert op",
    usePin: "Brug pinkode",
    changed:
      "Enhedens ansigter eller fingeraftryk er ændret. Brug din pinkode.",
  },
  notifications: {
    title: "Få besked om ny post",
    message:
      "Breve kan have frister. Derfor giver Kuvert dig besked om ny post, men viser aldrig indholdet.",
    enable: "Slå notifikationer til",
    channelName: "Ny post",
  },
  minor: {
    title: "Du er under 15 år",
    before:
      "Indtil du fylder 15, skriver myndighederne normalt til dine forældre. Derfor er der måske kun lidt eller ingen post her.",
    after:
      "Fra den dag du fylder 15, kommer din post her, og du har pligt til at læse den.",
    confirm: "Det er forstået",
    bannerTitle: "Under 15 år.",
    bannerMessage: "Se, hvad det betyder.",
  },
  offline: {
    title: "Offline.",
    saved: "Viser post, der er gemt på enheden.",
    savedAt: "Viser post gemt kl. {{time}}.",
    savedOn: "Viser post gemt {{date}}.",
  },
  support: {
    contact: "Kontakt support",
    message: "Ring til os, så hjælper vi dig.",
    messageWithCode:
      "Når du ringer til os, må du gerne nævne fejlkode {{code}}.",
    call: "Ring til support",
    cannotCall: "Enheden kan ikke ringe. Ring til nummeret fra en telefon.",
    numberMissing: "Supportens nummer vises her, når du er online.",
  },
};
