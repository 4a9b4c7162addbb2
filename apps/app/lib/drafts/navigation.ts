import { router } from "expo-router";

export const SENT_FOLDER_ROUTE = "/folders/sent";

export function showDraft(draftId: string): void {
  router.push({ pathname: "/compose", params: { draftId } });
}
