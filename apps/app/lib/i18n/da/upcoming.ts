import type { upcoming as english } from "../en/upcoming";

export const upcoming: typeof english = {
  title: "Kommende",
  showAll: "Vis alle",
  replyBy: "Svar senest {{date}}",
  appointment: "Aftale {{date}}",
  today: "I dag",
  tomorrow: "I morgen",
  inDays_one: "Om {{count}} dag",
  inDays_other: "Om {{count}} dage",
};
