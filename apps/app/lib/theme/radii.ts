export const radii = {
  tag: 8,
  tile: 12,
  card: 16,
  sheet: 24,
  pill: 999,
} as const;
