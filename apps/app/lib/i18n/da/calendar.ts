import type { calendar as english } from "../en/calendar";

export const calendar: typeof english = {
  add: "Føj til kalender",
  update: "Opdater i kalender",
  created: "Føjet til din kalender",
  updated: "Opdateret i din kalender",
  denied: {
    title: "Kuvert kan ikke bruge din kalender",
    message:
      "Giv fuld adgang til kalenderen i indstillingerne for at tilføje aftalen. Kuvert ændrer kun de aftaler, du selv tilføjer.",
  },
};
