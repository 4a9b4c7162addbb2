import { AUTHORITIES } from "../authorities";
import { SEED_YEAR, type SeedMessage } from "./seedMessage";

export const DELEGATOR_MESSAGES: SeedMessage[] = [
  {
    sender: AUTHORITIES.benefits,
    subject: `Your pension for ${SEED_YEAR}`,
    received: { day: -3, time: "09:05" },
    main: {
      format: "pdf",
      fileName: `Pension statement ${SEED_YEAR}.pdf`,
      pages: [
        [
          "Dear Inger Holm",
          "We have calculated your state pension for the year. We pay it on the last banking day of each month.",
          {
            rows: [
              ["Basic amount", "7,544 kr."],
              ["Pension supplement", "8,729 kr."],
              ["Each month, before tax", "16,273 kr."],
            ],
          },
        ],
        [
          { heading: "Tell us about changes" },
          "Your supplement depends on your other income and on whether you live alone. Tell us if either changes.",
        ],
      ],
    },
    replyAllowed: true,
    unopened: true,
  },
  {
    sender: AUTHORITIES.odense,
    subject: "Home care: your new plan",
    received: { day: -5, time: "13:30" },
    main: {
      format: "html",
      blocks: [
        "Dear Inger Holm",
        "After our visit we have changed your help at home:",
        {
          items: [
            "Cleaning every second Wednesday",
            "Help with a shower on Mondays and Fridays",
            "A hot meal delivered every day",
          ],
        },
        "We will visit you to hear how it is going.",
      ],
    },
    replyAllowed: true,
    appointments: [
      {
        title: "Follow-up visit",
        location: "At home, Kastanievej 7, Odense",
        start: { day: 21, time: "11:00" },
        durationMinutes: 45,
      },
    ],
    unopened: true,
    seenByDelegate: true,
  },
  {
    sender: AUTHORITIES.southernRegion,
    subject: "Result of your blood test",
    received: { day: -8, time: "15:47" },
    main: {
      format: "text",
      blocks: [
        "Dear Inger Holm",
        "Your blood test is normal. Keep taking your medicine as before.",
        "Your own doctor has a copy of the result.",
      ],
    },
    attachments: [
      {
        format: "pdf",
        fileName: "Test result.pdf",
        pages: [
          [
            { heading: "Blood test" },
            {
              rows: [
                ["Haemoglobin", "8.1 mmol/L"],
                ["Long-term blood sugar", "41 mmol/mol"],
                ["Cholesterol", "4.6 mmol/L"],
              ],
            },
            "All values are within the normal range.",
          ],
        ],
      },
    ],
  },
  {
    sender: AUTHORITIES.odense,
    subject: "Du har fået bevilget en rollator",
    received: { day: -61, time: "10:20" },
    main: {
      format: "text",
      blocks: [
        "Kære Inger Holm",
        "Vi har bevilget dig en rollator. Hjælpemiddeldepotet ringer til dig og aftaler levering.",
      ],
    },
    replyAllowed: true,
  },
];
