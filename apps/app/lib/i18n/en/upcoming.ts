export const upcoming = {
  title: "Upcoming",
  showAll: "Show all",
  replyBy: "Reply by {{date}}",
  appointment: "Appointment {{date}}",
  today: "Today",
  tomorrow: "Tomorrow",
  inDays_one: "In {{count}} day",
  inDays_other: "In {{count}} days",
};
