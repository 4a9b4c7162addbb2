export const calendar = {
  add: "Add to calendar",
  update: "Update in calendar",
  created: "Added to your calendar",
  updated: "Updated in your calendar",
  denied: {
    title: "Kuvert cannot use your calendar",
    message:
      "Allow full calendar access in the settings to add the appointment. Kuvert only changes the appointments that you add.",
  },
};
