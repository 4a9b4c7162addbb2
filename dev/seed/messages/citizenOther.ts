import { AUTHORITIES } from "../authorities";
import type { SeedMessage } from "./seedMessage";

export const OTHER_MESSAGES: SeedMessage[] = [
  {
    sender: AUTHORITIES.court,
    subject: "Summons to appear as a witness",
    received: { day: -33, time: "13:50" },
    main: {
      format: "pdf",
      fileName: "Witness summons.pdf",
      pages: [
        [
          "Dear Mette Holm",
          "You are summoned as a witness in a civil case about a traffic accident on Grenåvej.",
          "You have a duty to attend. Report to the reception ten minutes before the hearing, and bring this summons and photo identification.",
          {
            rows: [
              ["Case number", "BS-20417"],
              ["Courtroom", "C, first floor"],
            ],
          },
        ],
        [
          { heading: "If you cannot attend" },
          "Tell the court at once. If you are ill, we need a note from your doctor.",
          { heading: "Your expenses" },
          "The court pays a witness fee and your travel. You can also claim lost earnings.",
        ],
      ],
    },
    replyAllowed: true,
    appointments: [
      {
        title: "Court hearing",
        location: "Retten i Aarhus, courtroom C",
        start: { day: 45, time: "09:30" },
        durationMinutes: 90,
      },
    ],
    legalNotification: true,
    unopened: true,
  },
  {
    sender: AUTHORITIES.roadTraffic,
    subject: "Din bil skal til syn",
    received: { day: -39, time: "07:15" },
    main: {
      format: "text",
      blocks: [
        "Kære Mette Holm",
        "Din bil med nummerplade DK 48 217 skal til periodisk syn inden for otte uger. Du vælger selv synshal.",
        "Bliver bilen ikke synet i tide, får du en bøde.",
      ],
    },
  },
  {
    sender: AUTHORITIES.statistics,
    subject: "Take part in a survey on transport",
    received: { day: -59, time: "15:00" },
    main: {
      format: "html",
      blocks: [
        "Dear Mette Holm",
        "You have been chosen at random for a survey on how people in Denmark travel. It takes about ten minutes, and taking part is voluntary.",
        "Your answers are used only for statistics.",
      ],
    },
    actionLinks: [
      {
        label: "Start the survey",
        url: "https://example.org/survey/transport",
      },
    ],
  },
  {
    sender: AUTHORITIES.aarhus,
    subject: "Dit pas udløber snart",
    received: { day: -83, time: "08:00" },
    main: {
      format: "text",
      blocks: [
        "Kære Mette Holm",
        "Dit pas udløber om seks måneder. Nogle lande kræver, at passet gælder et halvt år efter hjemrejsen.",
        "Bestil tid i Borgerservice, og tag dit gamle pas med.",
      ],
    },
    actionLinks: [
      {
        label: "Bestil tid",
        url: "https://example.org/citizen-service/booking",
      },
    ],
  },
  {
    sender: AUTHORITIES.police,
    subject: "Vi har fundet din cykel",
    received: { day: -115, time: "12:18" },
    main: {
      format: "text",
      blocks: [
        "Kære Mette Holm",
        "Den cykel, du meldte stjålet, er indleveret til vores hittegodskontor.",
        "Du kan hente den på hverdage mellem klokken 9 og 14. Husk legitimation.",
        "Venlig hilsen\nHittegodskontoret",
      ],
    },
    replyAllowed: true,
  },
  {
    sender: AUTHORITIES.university,
    subject: "You have been admitted to Food Business Management",
    received: { day: -126, time: "10:30" },
    main: {
      format: "html",
      blocks: [
        "Dear Mette Holm",
        "We are pleased to offer you a place on the part-time course Food Business Management.",
        {
          items: [
            "Teaching is on Thursday evenings",
            "The course gives 10 ECTS credits",
            "You get the reading list a month before we start",
          ],
        },
        "We look forward to meeting you.",
      ],
    },
    replyAllowed: true,
  },
  {
    sender: AUTHORITIES.education,
    subject: "Afgørelse om voksenuddannelsesstøtte",
    received: { day: -138, time: "09:35" },
    main: {
      format: "pdf",
      fileName: "Afgørelse om SVU.pdf",
      pages: [
        [
          "Kære Mette Holm",
          "Du kan ikke få Statens Voksenuddannelsesstøtte til dit kursus, fordi undervisningen ligger uden for din arbejdstid.",
          { heading: "Klagevejledning" },
          "Du kan klage inden fire uger ved at svare på dette brev.",
        ],
      ],
    },
    replyAllowed: true,
  },
  {
    sender: AUTHORITIES.copenhagen,
    subject: "Din parkeringsafgift er annulleret",
    received: { day: -215, time: "14:02" },
    main: {
      format: "text",
      blocks: [
        "Kære Mette Holm",
        "Du har vist, at du havde betalt for parkeringen, men tastet ét tegn forkert i nummerpladen. Vi har derfor annulleret afgiften på 510 kr.",
      ],
    },
    folder: "archive",
  },
  {
    sender: AUTHORITIES.police,
    subject: "Din straffeattest",
    received: { day: -290, time: "10:11" },
    main: {
      format: "pdf",
      fileName: "Straffeattest.pdf",
      pages: [
        [
          { heading: "Privat straffeattest" },
          {
            rows: [
              ["Navn", "Mette Holm"],
              ["Afgørelser", "Ingen"],
            ],
          },
          "Attesten er udstedt efter din egen anmodning.",
        ],
      ],
    },
    folder: "archive",
  },
];
