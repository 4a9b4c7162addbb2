export const DANISH_TIME_ZONE = "Europe/Copenhagen";
