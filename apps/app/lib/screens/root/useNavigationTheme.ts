import { DarkTheme, DefaultTheme, type Theme } from "expo-router";
import { useMemo } from "react";

import { useTheme } from "../../theme";

/** Navigators paint this background behind a screen in transition. */
export function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();

  return useMemo(() => {
    const base = scheme === "dark" ? DarkTheme : DefaultTheme;
    return {
      ...base,
      colors: { ...base.colors, background: colors.canvasTop },
    };
  }, [scheme, colors]);
}
