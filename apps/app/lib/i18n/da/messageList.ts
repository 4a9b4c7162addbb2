import type { messageList as english } from "../en/messageList";

export const messageList: typeof english = {
  filter: { all: "Alle", unread: "Ulæste", flagged: "Med flag" },
  refresh: "Opdater",
  refreshed: "Listen er opdateret",
  trashNote: "Breve i papirkurven slettes permanent efter {{days}} dage.",
  row: {
    to: "Til {{name}}",
    unopened: "Ikke åbnet",
    opened: "Åbnet",
    flagged: "Har flag",
    hasAttachments: "Har bilag",
    appointment: "Aftale {{date}}",
  },
  tag: {
    replyBy: "Svar senest {{date}}",
    urgent: "Haster: svar senest {{date}}",
    replied: "Besvaret",
    deadlinePassed: "Fristen er udløbet",
    legalNotice: "Forkyndelse",
    forwardedBy: "Videresendt af {{name}}",
    sent: "Sendt",
    receivedBy: "Modtaget af {{name}}",
    daysLeft_one: "{{count}} dag tilbage",
    daysLeft_other: "{{count}} dage tilbage",
  },
  action: {
    flag: "Sæt flag",
    unflag: "Fjern flag",
    move: "Flyt",
    trash: "Slet",
    restore: "Gendan",
    purge: "Slet permanent",
    select: "Vælg",
  },
  selection: {
    count_one: "{{count}} valgt",
    count_other: "{{count}} valgt",
    cancel: "Annuller valg",
  },
  toast: {
    moved_one: "Brevet er flyttet til {{folder}}",
    moved_other: "{{count}} breve er flyttet til {{folder}}",
    restored_one: "Brevet er gendannet",
    restored_other: "{{count}} breve er gendannet",
    purged_one: "Brevet er slettet permanent",
    purged_other: "{{count}} breve er slettet permanent",
  },
  purge: {
    title_one: "Vil du slette brevet permanent?",
    title_other: "Vil du slette {{count}} breve permanent?",
    message_one: "“{{subject}}” og dets bilag slettes. Det kan ikke fortrydes.",
    message_other: "Brevene og deres bilag slettes. Det kan ikke fortrydes.",
  },
  empty: {
    inbox: {
      title: "Ingen post endnu",
      message: "Når en offentlig myndighed skriver til dig, lander brevet her.",
    },
    sent: {
      title: "Intet sendt endnu",
      message: "Beskeder, svar og kladder gemmes her.",
    },
    archive: {
      title: "Arkivet er tomt",
      message: "Breve, der flyttes hertil, gemmes uden for indbakken.",
    },
    trash: {
      title: "Papirkurven er tom",
      message: "Slettede breve venter her, så de kan gendannes.",
    },
    custom: {
      title: "Mappen er tom",
      message: "Breve, der flyttes til denne mappe, vises her.",
    },
    unread: {
      title: "Ingen ulæst post",
      message: "Alle breve her er blevet åbnet.",
    },
    flagged: {
      title: "Ingen post med flag",
      message: "Sæt flag på et brev for hurtigt at finde det igen.",
    },
  },
};
