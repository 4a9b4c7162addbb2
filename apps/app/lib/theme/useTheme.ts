import { useColorScheme } from "react-native";

import { type Colors, darkColors, lightColors } from "./colors";
import { darkShadows, lightShadows, type Shadows } from "./shadows";

/** The tokens that depend on the system colour scheme. */
export interface Theme {
  scheme: "light" | "dark";
  colors: Colors;
  shadows: Shadows;
}

const lightTheme: Theme = {
  scheme: "light",
  colors: lightColors,
  shadows: lightShadows,
};

const darkTheme: Theme = {
  scheme: "dark",
  colors: darkColors,
  shadows: darkShadows,
};

export function useTheme(): Theme {
  return useColorScheme() === "dark" ? darkTheme : lightTheme;
}
