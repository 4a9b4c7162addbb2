export const messageList = {};
