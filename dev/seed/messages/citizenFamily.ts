import { AUTHORITIES } from "../authorities";
import type { SeedMessage } from "./seedMessage";

export const FAMILY_MESSAGES: SeedMessage[] = [
  {
    sender: AUTHORITIES.aarhus,
    subject: "Day-care place offered for Alma",
    received: { day: 0, time: "07:40" },
    main: {
      format: "html",
      blocks: [
        "Dear Mette Holm",
        "We can offer Alma a place at Børnehuset Mælkebøtten from the first of next month.",
        {
          rows: [
            ["Place", "Full time"],
            ["Opening hours", "06:30–17:00"],
            ["Monthly fee", "2,410 kr."],
          ],
        },
        { heading: "What you need to do" },
        {
          items: [
            "Reply to this letter and tell us whether you accept",
            "Attach a photo of Alma's health card",
          ],
        },
        "If we have not heard from you by the deadline, the place goes to the next child on the list. Alma stays on the waiting list.",
        "Kind regards\nDay-care Placement",
      ],
    },
    replyAllowed: true,
    replyDeadline: { day: 8, time: "12:00" },
    actionLinks: [
      {
        label: "See the day-care centre",
        url: "https://example.org/day-care/maelkeboetten",
      },
    ],
    unopened: true,
    flagged: true,
  },
  {
    sender: AUTHORITIES.benefits,
    subject: "Child benefit from January",
    received: { day: -6, time: "10:15" },
    main: {
      format: "html",
      blocks: [
        "Dear Mette Holm",
        "The rates for child benefit change in January. You do not need to do anything.",
        {
          rows: [
            ["Alma, each quarter", "4,248 kr."],
            ["Oscar, each quarter", "3,342 kr."],
          ],
        },
        "We pay on the 20th of January, April, July and October.",
        "You must tell us if a child moves away from home or abroad.",
      ],
    },
    flagged: true,
  },
  {
    sender: AUTHORITIES.benefits,
    subject: "Vi mangler oplysninger om din indkomst",
    received: { day: -36, time: "09:20" },
    main: {
      format: "text",
      blocks: [
        "Kære Mette Holm",
        "Vi kan ikke afslutte den årlige kontrol af din børne- og ungeydelse, før vi har dine tre seneste lønsedler.",
        "Svar på dette brev, og vedhæft lønsedlerne. Hører vi ikke fra dig inden fristen, afgør vi sagen ud fra de oplysninger, vi har.",
        "Venlig hilsen\nFamilieydelser",
      ],
    },
    replyAllowed: true,
    replyDeadline: { day: 1, time: "23:59" },
  },
  {
    sender: AUTHORITIES.aarhus,
    subject: "Alma er skrevet op til børnehave",
    received: { day: -150, time: "12:44" },
    main: {
      format: "text",
      blocks: [
        "Kære Mette Holm",
        "Alma står nu på ventelisten til Børnehuset Mælkebøtten og Skovbørnehaven Egen.",
        "Vi skriver til dig, når vi har en plads.",
      ],
    },
    replyAllowed: true,
    folder: "Alma",
  },
  {
    sender: AUTHORITIES.aarhus,
    subject: "Almas første besøg i tandplejen",
    received: { day: -120, time: "08:30" },
    main: {
      format: "text",
      blocks: [
        "Kære Mette Holm",
        "Vi glæder os til at se Alma. Ved første besøg tæller vi tænder og taler om tandbørstning.",
        "Tag gerne hendes egen tandbørste med.",
      ],
    },
    replyAllowed: true,
    appointments: [
      {
        title: "Tandpleje, Alma",
        location: "Tandklinikken, Skolevangs Allé 2, Risskov",
        start: { day: -101, time: "14:10" },
        durationMinutes: 20,
      },
    ],
    folder: "Alma",
  },
  {
    sender: AUTHORITIES.healthData,
    subject: "Påmindelse om børnevaccination",
    received: { day: -172, time: "07:00" },
    main: {
      format: "html",
      blocks: [
        "Kære Mette Holm",
        "Det er snart tid til Almas næste vaccination. Den er gratis, og I bestiller tid hos jeres egen læge.",
        "Er Alma allerede vaccineret, kan du se bort fra dette brev.",
      ],
    },
    folder: "Alma",
  },
  {
    sender: AUTHORITIES.appeals,
    subject: "Afgørelse på din klage over fripladstilskud",
    received: { day: -64, time: "13:05" },
    main: {
      format: "text",
      blocks: [
        "Kære Mette Holm",
        "Vi har nu afgjort din klage. Du får medhold. Afgørelsen og vores begrundelse står i det vedhæftede dokument.",
      ],
    },
    attachments: [
      {
        format: "pdf",
        fileName: "Afgørelse på klage (1).pdf",
        pages: [
          [
            { heading: "Afgørelse" },
            "Du har klaget over Aarhus Kommunes afgørelse om at kræve fripladstilskud tilbage.",
            "Vi ændrer kommunens afgørelse. Det betyder, at du ikke skal betale 6.840 kr. tilbage.",
            {
              rows: [
                ["Sagsnummer", "26-41877"],
                ["Resultat", "Medhold"],
              ],
            },
          ],
          [
            { heading: "Begrundelse" },
            "Kommunen har regnet et engangsbeløb med i din månedlige indkomst. Beløbet vedrører et tidligere år og skal derfor ikke indgå.",
            "Vi lægger vægt på, at du selv oplyste kommunen om beløbet, straks du fik det.",
          ],
          [
            { heading: "Hvad sker der nu?" },
            "Kommunen skal beregne tilskuddet igen inden fire uger. Har du allerede betalt, får du pengene tilbage.",
            "Afgørelsen er endelig. Mener du, at vi har begået en fejl, kan du henvende dig til Folketingets Ombudsmand.",
          ],
        ],
      },
    ],
    flagged: true,
  },
  {
    sender: AUTHORITIES.aarhus,
    subject: "Valg af valgfag for Oscar",
    received: { day: -78, time: "15:12" },
    main: {
      format: "text",
      blocks: [
        "Kære Mette Holm",
        "Oscar skal vælge valgfag til næste skoleår. Udfyld skemaet sammen med ham, og send det som svar på dette brev.",
        "Venlig hilsen\nRisskov Skole",
      ],
    },
    attachments: [
      {
        format: "docx",
        fileName: "Valgfagsskema.docx",
        blocks: [
          { heading: "Valgfag" },
          "Skriv 1, 2 og 3 ud for dine ønsker.",
          {
            items: [
              "Billedkunst",
              "Håndværk og design",
              "Madkundskab",
              "Musik",
            ],
          },
        ],
      },
    ],
    replyAllowed: true,
    replyDeadline: { day: -57, time: "12:00" },
  },
];
