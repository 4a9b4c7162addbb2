import type { en } from "./en.js";

export const da: typeof en = {
  layout: {
    skipToContent: "Gå til indhold",
    navigation: "Portal",
    signOut: "Log ud",
    cancel: "Annuller",
    support: "Brug for hjælp? Ring på",
    danishTime: "Tidspunkter er dansk tid",
  },
  dates: {
    day: "d. MMMM",
    dayWithYear: "d. MMMM yyyy",
    time: "' kl. 'HH.mm",
    today: "i dag",
    yesterday: "i går",
  },
  notices: {
    signedOut:
      "Du er logget ud. Hvis du har lånt denne enhed, så luk også browseren.",
    sessionExpired:
      "For din sikkerheds skyld blev du logget ud efter et stykke tid. Log ind igen for at fortsætte. Det, du ikke havde bekræftet, blev ikke gemt.",
    signInCancelled: "Login blev afbrudt.",
    signInFailed:
      "Vi kunne ikke logge dig ind. Prøv igen i denne browser, og tillad cookies.",
    signInUnavailable:
      "Du kan ikke logge ind lige nu. Prøv igen om et par minutter.",
    nationalIdMissing:
      "Dit eID har ikke et CPR-nummer og har derfor ingen postkasse her. Ring til supporten for at få hjælp.",
    deviceBlocked: "Enheden er spærret og har mistet adgangen.",
    allDevicesBlocked: "Alle dine enheder er spærret og har mistet adgangen.",
    accessGranted: "Personen kan nu læse din post.",
    accessRevoked: "Læseadgangen er fjernet.",
  },
  welcome: {
    title: "Pas godt på din post",
    introduction:
      "Spær en mistet telefon, vælg, hvem der må læse din post, og hent en kopi af den.",
    signIn: { current: "Log ind med eID", legacy: "Brug det gamle eID" },
    lostEidTitle: "Har du mistet dit eID sammen med telefonen?",
    lostEid: "Ring til supporten, så spærrer vi dine enheder for dig.",
  },
  devices: {
    navigation: "Enheder",
    title: "Dine enheder",
    introduction:
      "Har du mistet en telefon eller tablet? Spær den her. Den mister adgangen med det samme, og den gemte post slettes, næste gang appen åbnes online.",
    lastUsed: (time) => `Sidst brugt ${time}`,
    added: (date) => `tilføjet ${date}`,
    block: "Spær enhed",
    blockAll: "Spær alle enheder",
    blockedHeading: "Spærret",
    blockedAt: (time) => `Spærret ${time}`,
    erasedAt: (time) => `Post slettet ${time}`,
    awaitingErase: "Venter på, at enheden kommer online",
    emptyTitle: "Ingen enheder har adgang",
    empty:
      "En telefon eller tablet vises her, når du logger ind i Kuvert-appen på den.",
    confirmTitle: "Vil du spærre denne enhed?",
    confirm:
      "Den mister adgangen med det samme, og dens gemte post og kladder slettes, næste gang appen åbnes online. Din post bliver i din postkasse. Hvis du finder enheden, kan du logge ind på den igen med eID.",
    confirmAllTitle: "Vil du spærre alle dine enheder?",
    confirmAll:
      "De mister adgangen med det samme, og deres gemte post og kladder slettes, næste gang appen åbnes online. Din post bliver i din postkasse. Du får ikke besked om ny post, før du logger ind i appen igen med eID.",
  },
  access: {
    navigation: "Læseadgang",
    title: "Læseadgang",
    introduction:
      "Lad en, du stoler på, læse din post i sin egen Kuvert-app. Personen kan ikke skrive, flytte eller slette noget, og et brev, som personen læser, står stadig som uåbnet hos dig.",
    since: (date) => `Siden ${date}`,
    until: (date) => `til og med ${date}`,
    noEndDate: "ingen slutdato",
    revoke: "Fjern adgang",
    emptyTitle: "Kun du kan læse din post",
    empty: "De personer, du giver læseadgang, vises her.",
    formTitle: "Giv læseadgang",
    nationalId: "Personens CPR-nummer",
    nationalIdHint: "10 cifre, med eller uden bindestreg",
    name: "Personens navn",
    nameHint: "Fornavn og efternavn",
    endDate: "Sidste dag (valgfri)",
    endDateHint: "Uden en dato gælder adgangen, indtil du fjerner den",
    submit: "Giv adgang",
    confirmTitle: "Vil du fjerne denne læseadgang?",
    confirm:
      "Personen mister adgangen til din post med det samme. Du kan give adgang igen senere.",
    errorSummary:
      "Der blev ikke givet adgang. Ret det, der er markeret nedenfor.",
    errors: {
      invalidNationalId: "Et CPR-nummer har 10 cifre.",
      ownNationalId: "Det er dit eget CPR-nummer. Skriv den anden persons.",
      missingName: "Skriv personens navn.",
      invalidEndDate: "Vælg i dag eller en senere dato.",
      unknownPerson:
        "Vi fandt ingen med dette CPR-nummer og navn. Tjek begge dele. Hvis de er rigtige, så bed personen om at logge ind i Kuvert én gang.",
      tooManyAttempts:
        "For mange forsøg fandt ingen person. Prøv igen om en time, eller ring til supporten.",
    },
  },
  activity: {
    navigation: "Aktivitet",
    title: "Aktivitet",
    introduction:
      "Login, spærrede enheder, læseadgang og de breve, som andre har åbnet. Hvis der er noget, du ikke kan genkende, så spær dine enheder, og ring til supporten.",
    older: "Ældre aktivitet",
    newest: "Nyeste aktivitet",
    pages: "Sider",
    emptyTitle: "Ingen ældre aktivitet",
    empty: "Du har set alt, hvad der er sket i din postkasse.",
    eidMethods: { current: "med eID", legacy: "med det gamle eID" },
    bySupport: "af supporten",
    signedInToPortal: "Logget ind på portalen",
    signedInOnDevice: (deviceName) => `Logget ind på ${deviceName}`,
    deviceBlocked: (deviceName) => `${deviceName} blev spærret`,
    deviceWiped: (deviceName) => `Posten blev slettet fra ${deviceName}`,
    accessGranted: (name) => `${name} fik læseadgang`,
    accessRevoked: (name) => `Læseadgangen blev fjernet for ${name}`,
    messageOpened: (name, subject) =>
      subject === null
        ? `${name} åbnede et brev, som siden er slettet`
        : `${name} åbnede “${subject}”`,
    mailboxExported: "En hentning af din post blev startet",
  },
  export: {
    navigation: "Eksport",
    title: "Hent din post",
    introduction:
      "Gem din egen kopi af hele din postkasse. Intet bliver markeret som åbnet, når du henter den.",
    summary: (count) =>
      count === 1
        ? "1 brev i én ZIP-fil"
        : `${count.toLocaleString("da-DK")} breve i én ZIP-fil`,
    contents: "Ordnet efter mappe, hvert brev som tekst med de originale filer",
    submit: "Hent",
    privacy:
      "Filen er ikke beskyttet af en adgangskode. Hent den ikke på en lånt eller delt enhed.",
    unserved: (count) =>
      `Du har ${count === 1 ? "1 forkyndelse" : `${count} forkyndelser`}, som du ikke har åbnet. Når du åbner en forkyndelse, gælder den som forkyndt. Derfor indeholder filen kun afsender, emne og dato, indtil du åbner den i appen.`,
    emptyTitle: "Ingen post endnu",
    empty: "Når du har modtaget post, kan du hente den her.",
  },
  letter: {
    fileName: "Brev",
    untitled: "Uden navn",
    from: "Fra",
    to: "Til",
    date: "Dato",
    subject: "Emne",
    topic: "Kategori",
    status: "Status",
    draft: "Ikke sendt",
    replyDeadline: "Svarfrist",
    served: "Forkyndt",
    acknowledged: "Modtaget af myndigheden",
    forwardedBy: "Videresendt af",
    forwardNote: "Besked fra den, der videresendte",
    originalDate: "Oprindelig dato",
    appointment: "Aftale",
    link: "Link",
    file: "Fil",
    unserved:
      "Dette er en forkyndelse, som du ikke har åbnet. Når du åbner den, gælder den som forkyndt, og derfor er indholdet ikke med her. Åbn den i Kuvert-appen.",
  },
  errors: {
    code: "Fejlkode",
    back: "Gå til portalen",
    notFound: {
      title: "Vi kan ikke finde siden",
      explanation:
        "Adressen kan være skrevet forkert, eller det, den viste, findes ikke længere.",
    },
    invalidRequest: {
      title: "Siden var forældet",
      explanation: "Intet blev ændret. Åbn siden igen, og prøv en gang til.",
    },
    rateLimited: {
      title: "Vent lidt",
      explanation: "Du har prøvet mange gange. Prøv igen om en time.",
    },
    unavailable: {
      title: "Noget gik galt hos os",
      explanation:
        "Prøv igen om et par minutter. Hvis du skal spærre en enhed nu, så ring til supporten.",
    },
    signInInterrupted: {
      title: "Login blev ikke gennemført",
      explanation:
        "Det tog for lang tid, eller det var allerede brugt. Hvis du kom fra Kuvert-appen, så luk denne side, og log ind igen der.",
    },
  },
};
