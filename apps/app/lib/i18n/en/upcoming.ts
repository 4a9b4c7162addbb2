export const upcoming = {};
