/** Values for the `boxShadow` style. */
export const lightShadows = {
  card: "0 1px 3px rgba(18, 26, 48, 0.07)",
  floating: "0 6px 18px rgba(18, 26, 48, 0.24)",
};

export type Shadows = typeof lightShadows;

export const darkShadows: Shadows = {
  card: "0 1px 3px rgba(0, 0, 0, 0.2)",
  floating: "0 6px 18px rgba(0, 0, 0, 0.45)",
};
