import { AUTHORITIES } from "../authorities";
import type { SeedMessage } from "./seedMessage";

export const MINOR_MESSAGES: SeedMessage[] = [
  {
    sender: AUTHORITIES.aarhus,
    subject: "Your next visit to the school dentist",
    received: { day: -9, time: "08:45" },
    main: {
      format: "text",
      blocks: [
        "Dear Oscar Holm",
        "It is time for your check-up. We have also written to your parents.",
      ],
    },
    appointments: [
      {
        title: "Dental check-up",
        location: "Tandklinikken, Skolevangs Allé 2, Risskov",
        start: { day: 19, time: "08:30" },
        durationMinutes: 20,
      },
    ],
    unopened: true,
  },
  {
    sender: AUTHORITIES.tax,
    subject: "Your first tax card",
    received: { day: -48, time: "06:30" },
    main: {
      format: "html",
      blocks: [
        "Dear Oscar Holm",
        "You have a tax-free card for your spare-time job. Your employer gets it directly from us, so you do not need to do anything.",
      ],
    },
  },
];
