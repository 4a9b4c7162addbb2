import { AUTHORITIES } from "../authorities";
import type { SeedMessage } from "./seedMessage";

export const COMPANY_MESSAGES: SeedMessage[] = [
  {
    sender: AUTHORITIES.tax,
    subject: "Remember to report your VAT",
    received: { day: -2, time: "06:00" },
    main: {
      format: "html",
      blocks: [
        "To Holms Bageri ApS",
        "It is time to report and pay VAT for the last quarter. You must report even if you had no sales.",
      ],
    },
    actionLinks: [{ label: "Report VAT", url: "https://example.org/tax/vat" }],
    unopened: true,
  },
  {
    sender: AUTHORITIES.food,
    subject: "Inspection report: no remarks",
    received: { day: -17, time: "14:25" },
    main: {
      format: "pdf",
      fileName: "Inspection report.pdf",
      pages: [
        [
          "To Holms Bageri ApS",
          "We inspected the bakery and the shop without notice.",
          {
            rows: [
              ["Handling of food", "No remarks"],
              ["Cleaning", "No remarks"],
              ["Labelling of allergens", "No remarks"],
            ],
          },
          "Put the report up where customers can read it before they come in.",
        ],
      ],
    },
    replyAllowed: true,
  },
  {
    sender: AUTHORITIES.aarhus,
    subject: "Fornyelse af tilladelse til udeservering",
    received: { day: -27, time: "10:10" },
    main: {
      format: "text",
      blocks: [
        "Til Holms Bageri ApS",
        "Jeres tilladelse til fire borde på fortovet udløber. Svar på dette brev, hvis I ønsker at forny den på samme vilkår.",
      ],
    },
    replyAllowed: true,
    replyDeadline: { day: 20, time: "12:00" },
    flagged: true,
  },
  {
    sender: AUTHORITIES.business,
    subject: "Vi har modtaget jeres årsrapport",
    received: { day: -190, time: "16:40" },
    main: {
      format: "text",
      blocks: [
        "Til Holms Bageri ApS",
        "Årsrapporten er modtaget til tiden og er nu offentliggjort.",
      ],
    },
  },
];
