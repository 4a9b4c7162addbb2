import type { messageDetail as english } from "../en/messageDetail";

export const messageDetail: typeof english = {};
