import type { messageDetail as english } from "../en/messageDetail";

export const messageDetail: typeof english = {
  header: {
    verified: "Bekræftet offentlig myndighed",
    to: "Til {{name}}",
    from: "Fra {{name}}",
  },
  action: { reply: "Svar", forward: "Videresend" },
  deadline: {
    open: "Svar senest {{date}}",
    urgent: "Haster.",
    replied: "Besvaret.",
    passed: "Fristen er udløbet.",
    wasDue: "Den var {{date}}.",
    isDue: "Frist: {{date}}",
    wasDueCanReply: "Den var {{date}}. Du kan stadig svare.",
  },
  trash: {
    title: "I papirkurven.",
    daysLeft_one: "Brevet slettes permanent inden for {{count}} dag.",
    daysLeft_other: "Brevet slettes permanent om {{count}} dage.",
  },
  legalNotice: {
    title: "Dette er en forkyndelse",
    explanation:
      "Når du åbner brevet fra {{sender}}, er det forkyndt for dig. Afsenderen får tidspunktet at vide, og frister kan begynde at løbe.",
    organisationExplanation:
      "Når du åbner brevet fra {{sender}}, er det forkyndt for {{owner}}. Afsenderen får tidspunktet at vide, og frister kan begynde at løbe.",
    cancelNote:
      "Hvis du annullerer, forbliver brevet uåbnet. Afsenderen kan så forkynde det på en anden måde.",
    offline:
      "Du skal have forbindelse for at åbne brevet, så tidspunktet bliver registreret.",
    open: "Åbn brevet",
    bannerTitle: "Forkyndelse.",
    served: "Forkyndt {{date}}",
    recording: "Tidspunktet for forkyndelsen bliver registreret.",
    notServed: "Endnu ikke forkyndt.",
    notServedByDelegate:
      "Endnu ikke forkyndt. Det tæller ikke som forkyndelse, at du læser brevet.",
  },
  original: {
    title: "Officiel udgave",
    textTitle: "Tekst fra brevet",
    textNote:
      "Teksten nedenfor er hentet fra PDF-filen. Tabeller og billeder kan mangle.",
    pending: "Teksten bliver gjort klar. Du kan åbne den officielle udgave nu.",
    noText: "Brevet er et dokument uden tekst, der kan vises her.",
    read: "Læs dokumentet",
    source: "Originalfil: {{name}}",
  },
  wideTable: "Rul til siden for at se hele tabellen.",
  noBody: "Brevet har ingen tekst.",
  noReply: "Afsenderen tager ikke imod svar på dette brev.",
  links: "Links fra afsenderen",
  attachmentCount_one: "{{count}} bilag",
  attachmentCount_other: "{{count}} bilag",
  seenBy: "Set af {{name}}",
  forward: {
    by: "Videresendt af {{name}}",
    original: "Brev fra {{sender}}, {{date}}",
  },
  quote: "{{name}} skrev den {{date}}",
  thread: { title: "Samtale", current: "Dette brev" },
  receipt: {
    sent: "Sendt",
    sentBy: "Sendt af {{name}}",
    received: "Modtaget af {{name}}",
    waiting: "Venter på {{name}}",
    waitingDetail: "Tidspunktet vises her, når de har hentet beskeden.",
    share: "Del kvittering",
    text: {
      title: "Kvittering fra Kuvert: {{subject}}",
      sent: "Sendt: {{date}} ({{timestamp}})",
      received: "Modtaget af myndigheden: {{date}} ({{timestamp}})",
      from: "Fra: {{name}}",
      author: "Skrevet af: {{name}}",
      to: "Til: {{name}}",
      topic: "Område: {{topic}}",
      forwarded: "Videresendt brev: {{subject}}, fra {{name}}",
      reference: "Reference: {{id}}",
      files: "Filer:",
    },
  },
  otherMailbox: {
    title: "Brevet ligger i en anden postkasse",
    message: "Det tilhører {{name}}. Skift postkasse for at læse det.",
    switch: "Skift postkasse",
  },
  draft: {
    title: "Beskeden er ikke sendt",
    open: "Åbn kladden",
  },
};
