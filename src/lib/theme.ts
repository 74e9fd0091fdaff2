import { useCSSVariable, useUniwind } from "uniwind"

/** The color tokens of global.css. */
export type ThemeColor =
  | "background"
  | "foreground"
  | "primary"
  | "primary-foreground"
  | "card"
  | "elevated"
  | "muted"
  | "muted-foreground"
  | "border"
  | "accent"
  | "destructive"
  | "scrim"
  | "scrim-foreground"
  | "prairie"
  | "usonian"
  | "organic"

/** Returns a token's current value, for props that take a color and no class name. */
export function useThemeColor(color: ThemeColor): string {
  return String(useCSSVariable(`--color-${color}`))
}

export function useIsDarkTheme(): boolean {
  return useUniwind().theme === "dark"
}
