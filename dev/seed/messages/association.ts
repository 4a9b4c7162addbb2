import { AUTHORITIES } from "../authorities";
import type { SeedMessage } from "./seedMessage";

export const ASSOCIATION_MESSAGES: SeedMessage[] = [
  {
    sender: AUTHORITIES.aarhus,
    subject: "Snerydning på private fællesveje",
    received: { day: -29, time: "09:30" },
    main: {
      format: "html",
      blocks: [
        "Til Grundejerforeningen Solbakken",
        "Grundejerne skal selv rydde sne og salte på Solbakken.",
        {
          items: [
            "Fortove skal være ryddet mellem klokken 7 og 22",
            "Der skal være fri adgang til affaldsbeholderne",
          ],
        },
      ],
    },
    replyAllowed: true,
  },
  {
    sender: AUTHORITIES.aarhus,
    subject: "Grant for your new playground",
    received: { day: -93, time: "12:15" },
    main: {
      format: "text",
      blocks: [
        "To Grundejerforeningen Solbakken",
        "The association has been given 35,000 kr. towards a playground on the common green. Send us the receipts when the work is done.",
      ],
    },
    attachments: [{ format: "streetMap", fileName: "Site plan.png" }],
    replyAllowed: true,
  },
];
