import { AUTHORITIES } from "../authorities";
import type { SeedMessage } from "./seedMessage";

export const HOUSE_MESSAGES: SeedMessage[] = [
  {
    sender: AUTHORITIES.court,
    subject: "Your deed has been registered",
    received: { day: -23, time: "11:26" },
    main: {
      format: "text",
      blocks: [
        "Dear Mette Holm",
        "The deed for Solbakken 14, 8240 Risskov is now registered without remarks. You are the registered owner.",
        "Keep the attached certificate. You do not need to do anything else.",
      ],
    },
    attachments: [
      {
        format: "pdf",
        fileName: "Certificate of registration.pdf",
        pages: [
          [
            { heading: "Certificate of registration" },
            {
              rows: [
                ["Property", "Solbakken 14, 8240 Risskov"],
                ["Land parcel", "17 bk, Vejlby"],
                ["Area", "812 m²"],
                ["Owner", "Mette Holm, 1/1"],
                ["Registration fee", "Paid"],
              ],
            },
          ],
          [
            { heading: "Easements" },
            "These rights remain on the property:",
            {
              items: [
                "The water utility may reach its pipe along the northern boundary.",
                "The owner must be a member of Grundejerforeningen Solbakken.",
              ],
            },
          ],
        ],
      },
    ],
  },
  {
    sender: AUTHORITIES.aarhus,
    subject: "New collection days for waste",
    received: { day: -32, time: "09:00" },
    main: {
      format: "html",
      blocks: [
        "Dear Mette Holm",
        "We are changing the routes in your area. From next month we empty your bins on these days:",
        {
          rows: [
            ["Food and general waste", "Every Tuesday"],
            ["Paper and cardboard", "Every fourth Friday"],
            ["Glass, metal and plastic", "Every third Monday"],
          ],
        },
        "Put the bins out by 06:00 with the handles facing the road.",
      ],
    },
    actionLinks: [
      {
        label: "See your collection calendar",
        url: "https://example.org/waste/calendar",
      },
    ],
  },
  {
    sender: AUTHORITIES.aarhus,
    subject: "Your application to build a carport",
    received: { day: -52, time: "10:40" },
    main: {
      format: "text",
      blocks: [
        "Dear Mette Holm",
        "We have received your application. Before we can decide, we need to know how far the carport will be from your neighbour's boundary.",
        "Your plot is marked on the attached plan.",
        "Kind regards\nSøren Lund, Building Permits",
      ],
    },
    attachments: [{ format: "streetMap", fileName: "Plan of Solbakken.png" }],
    replyAllowed: true,
    replyDeadline: { day: -38, time: "12:00" },
    reply: {
      sent: { day: -50, time: "20:14" },
      text: "The carport will be 2.6 metres from the boundary with number 16. Our neighbour has seen the drawing and has no objections.\n\nKind regards\nMette Holm",
      answer: {
        received: { day: -46, time: "13:22" },
        blocks: [
          "Dear Mette Holm",
          "Thank you. The distance meets the rules, so you have your permit. Work must begin within a year.",
          "Kind regards\nSøren Lund, Building Permits",
        ],
      },
    },
  },
  {
    sender: AUTHORITIES.coastalCommission,
    subject:
      "Høring af grundejere om forslag til forhøjelse af diget langs Egå Engsø og Risskov Strandpark, herunder fordeling af udgifter, midlertidig adgang til private haver og tidsplan for hele anlægsarbejdet",
    received: { day: -97, time: "12:00" },
    main: {
      format: "text",
      blocks: [
        "Kære Mette Holm",
        "Diget skal forhøjes med 60 centimeter for at beskytte området mod stormflod. Din ejendom ligger i det område, som får gavn af diget.",
        "Din andel er anslået til 410 kr. om året i 25 år. Har du bemærkninger, kan du svare på dette brev.",
      ],
    },
    attachments: [{ format: "streetMap", fileName: "Oversigtskort.png" }],
    replyAllowed: true,
  },
  {
    sender: AUTHORITIES.valuation,
    subject: "Din nye ejendomsvurdering",
    received: { day: -132, time: "05:30" },
    main: {
      format: "pdf",
      fileName: "Ejendomsvurdering.pdf",
      pages: [
        [
          "Kære Mette Holm",
          "Vi har vurderet din ejendom. Vurderingen bruges til at beregne din boligskat.",
          {
            rows: [
              ["Ejendomsværdi", "3.920.000 kr."],
              ["Grundværdi", "2.105.000 kr."],
              ["Boligareal", "138 m²"],
            ],
          },
        ],
        [
          { heading: "Sådan har vi regnet" },
          "Vi har sammenlignet med 15 huse, der er solgt i nærheden, og taget højde for størrelse, alder og beliggenhed.",
          { heading: "Hvis du er uenig" },
          "Du kan klage inden 90 dage. Det er gratis.",
        ],
      ],
    },
    folder: "House",
  },
  {
    sender: AUTHORITIES.aarhus,
    subject: "Ændring i BBR for Solbakken 14",
    received: { day: -160, time: "10:05" },
    main: {
      format: "text",
      blocks: [
        "Kære Mette Holm",
        "Vi har registreret, at oliefyret er fjernet, og at huset nu har fjernvarme.",
        "Svar på dette brev, hvis oplysningerne ikke er rigtige.",
      ],
    },
    replyAllowed: true,
    folder: "House",
  },
  {
    sender: AUTHORITIES.aarhus,
    subject: "Vejarbejde på Solbakken",
    received: { day: -110, time: "08:15" },
    main: {
      format: "text",
      blocks: [
        "Kære Mette Holm",
        "Vi lægger ny asfalt på Solbakken i næste uge. Du kan ikke køre til og fra din indkørsel mellem klokken 7 og 16.",
        "Tak for din tålmodighed.",
      ],
    },
    folder: "trash",
  },
  {
    sender: AUTHORITIES.aarhus,
    subject: "Velkommen til Århus: din flytning er registreret",
    received: { day: -310, time: "09:10" },
    main: {
      format: "html",
      blocks: [
        "Kære Mette Holm",
        "Vi har registreret, at du og dine børn er flyttet til Solbakken 14, 8240 Risskov.",
        { heading: "Husk også" },
        {
          items: [
            "At sætte navn på postkassen",
            "At vælge ny læge, hvis du bor langt fra den gamle",
          ],
        },
      ],
    },
    folder: "House",
  },
];
