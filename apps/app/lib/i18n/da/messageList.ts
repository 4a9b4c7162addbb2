import type { messageList as english } from "../en/messageList";

export const messageList: typeof english = {};
