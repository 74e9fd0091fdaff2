import { DefaultTheme, type Theme } from "@react-navigation/native"

import { useIsDarkTheme, useThemeColor } from "@/lib/theme"

export function useNavigationTheme(): Theme {
  const background = useThemeColor("background")
  return {
    dark: useIsDarkTheme(),
    fonts: DefaultTheme.fonts,
    colors: {
      background,
      card: background,
      primary: useThemeColor("primary"),
      text: useThemeColor("foreground"),
      border: useThemeColor("border"),
      notification: useThemeColor("accent"),
    },
  }
}
