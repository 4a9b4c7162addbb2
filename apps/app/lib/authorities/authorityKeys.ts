export const authorityKeys = { list: ["authorities"] as const };
