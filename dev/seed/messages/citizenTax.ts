import { AUTHORITIES } from "../authorities";
import { SEED_YEAR, type SeedMessage } from "./seedMessage";

export const TAX_MESSAGES: SeedMessage[] = [
  {
    sender: AUTHORITIES.tax,
    subject: `Your preliminary income assessment for ${SEED_YEAR}`,
    received: { day: -4, time: "06:30" },
    main: {
      format: "pdf",
      fileName: `Preliminary income assessment ${SEED_YEAR}.pdf`,
      pages: [
        [
          "Dear Mette Holm",
          "This is what we expect you to earn and pay in tax this year. Your employer gets your tax card directly from us.",
          {
            rows: [
              ["Expected pay", "468,000 kr."],
              ["Monthly allowance", "5,912 kr."],
              ["Withholding rate", "38%"],
            ],
          },
          "Check the figures now, so that you pay the right tax from the start.",
        ],
        [
          { heading: "Your deductions" },
          {
            rows: [
              ["Interest on your mortgage", "41,300 kr."],
              ["Travel to work", "9,860 kr."],
              ["Trade union and unemployment fund", "11,420 kr."],
            ],
          },
          "We took these figures from last year.",
        ],
        [
          { heading: "When to change your assessment" },
          {
            items: [
              "You get a new job or a large pay rise",
              "You buy or sell a home",
              "You sell electricity from photovoltaic panels on your roof",
            ],
          },
          "You can change it as often as you like. A new tax card applies from your next payday.",
        ],
      ],
    },
    actionLinks: [
      {
        label: "Change your assessment",
        url: "https://example.org/tax/assessment",
      },
    ],
  },
  {
    sender: AUTHORITIES.tax,
    subject: "Årsopgørelse 2026",
    received: { day: -70, time: "05:00" },
    main: {
      format: "pdf",
      fileName: "Årsopgørelse 2026.pdf",
      pages: [
        [
          "Kære Mette Holm",
          "Du får 3.214 kr. tilbage i skat. Vi sætter pengene ind på din NemKonto.",
          {
            rows: [
              ["Beregnet skat", "148.906 kr."],
              ["Betalt skat", "152.120 kr."],
              ["Til udbetaling", "3.214 kr."],
            ],
          },
        ],
        [
          { heading: "Indkomst og fradrag" },
          {
            rows: [
              ["Løn", "452.400 kr."],
              ["Renteudgifter", "42.780 kr."],
              ["Kørselsfradrag", "9.540 kr."],
              ["Fagforening og a-kasse", "11.160 kr."],
            ],
          },
        ],
        [
          { heading: "Har du husket det hele?" },
          "Har du haft håndværkere eller fået pudset vinduer, kan du have ret til servicefradrag. Du skal selv oplyse beløbet.",
          "Gem dine kvitteringer i fem år.",
        ],
      ],
    },
    replyAllowed: true,
  },
  {
    sender: AUTHORITIES.tax,
    subject: "Dokumentation for dit kørselsfradrag",
    received: { day: -44, time: "11:45" },
    main: {
      format: "text",
      blocks: [
        "Kære Mette Holm",
        "Vi kontrollerer kørselsfradrag og beder dig oplyse, hvor mange dage du kørte på arbejde sidste år.",
        "Du kan svare direkte på dette brev.",
      ],
    },
    replyAllowed: true,
    replyDeadline: { day: 12, time: "23:59" },
    reply: {
      sent: { day: -42, time: "19:32" },
      text: "Jeg kørte på arbejde 204 dage. Resten af dagene arbejdede jeg hjemme eller holdt ferie.\n\nVenlig hilsen\nMette Holm",
    },
  },
  {
    sender: AUTHORITIES.tax,
    subject: "Vi har ændret dit skattekort",
    received: { day: -185, time: "06:10" },
    main: {
      format: "text",
      blocks: [
        "Kære Mette Holm",
        "Du har ændret din forskudsopgørelse. Din trækprocent er nu 38, og din arbejdsgiver har fået besked.",
      ],
    },
    folder: "Tax",
  },
  {
    sender: AUTHORITIES.tax,
    subject: "Overskydende skat er sat ind på din konto",
    received: { day: -275, time: "06:00" },
    main: {
      format: "text",
      blocks: [
        "Kære Mette Holm",
        "Vi har sat 1.876 kr. ind på din NemKonto. Beløbet er skattefrit.",
      ],
    },
    folder: "Tax",
  },
  {
    sender: AUTHORITIES.vehicles,
    subject: "Opkrævning af grøn ejerafgift",
    received: { day: -142, time: "07:25" },
    main: {
      format: "pdf",
      fileName: "Opkrævning.pdf",
      pages: [
        [
          "Kære Mette Holm",
          "Her er opkrævningen for det næste halve år. Beløbet bliver trukket automatisk.",
          {
            rows: [
              ["Køretøj", "DK 48 217"],
              ["Grøn ejerafgift", "460 kr."],
            ],
          },
          "Sælger du bilen, får du afgiften for resten af perioden tilbage.",
        ],
      ],
    },
    folder: "Tax",
  },
  {
    sender: AUTHORITIES.holidayPay,
    subject: "Du har feriepenge til gode",
    received: { day: -104, time: "10:00" },
    main: {
      format: "html",
      blocks: [
        "Kære Mette Holm",
        "Du har optjent feriepenge, som du endnu ikke har bedt om.",
        {
          rows: [
            ["Feriedage", "6,25"],
            ["Beløb efter skat", "7.105 kr."],
          ],
        },
        "Du kan tidligst få pengene en måned før din ferie.",
      ],
    },
    actionLinks: [
      { label: "Bestil feriepenge", url: "https://example.org/holiday-pay" },
    ],
    flagged: true,
  },
];
