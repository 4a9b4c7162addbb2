export const messageDetail = {};
