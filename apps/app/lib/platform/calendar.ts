export interface CalendarEvent {
  title: string;
  start: Date;
  end: Date;
  location: string | null;
  /** The IANA zone that the calendar shows the event in. */
  timeZone: string;
}

type CreateEventResult =
  { status: "created"; eventId: string } | { status: "noWritableCalendar" };

export interface CalendarService {
  /** Prompts if the system still allows it; otherwise answers at once. */
  requestPermission(): Promise<"granted" | "denied">;
  createEvent(event: CalendarEvent): Promise<CreateEventResult>;
  /** "notFound" means that the user has deleted the event. */
  updateEvent(
    eventId: string,
    event: CalendarEvent,
  ): Promise<"updated" | "notFound">;
}
