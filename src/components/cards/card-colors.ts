import type { SiteStyle } from "@/domain/site"

/** The illustrations' palette. These are not theme tokens: a card is the same in both themes. */
export const CARD_COLORS = {
  ink: "#2b2420",
  gray: "#4a423a",
  cream: "#f6ebd3",
  wheat: "#f3ddb0",
  yellow: "#f7cf74",
  gold: "#e5b15a",
  amber: "#c98a2e",
  brown: "#b9773c",
  red: "#b5402a",
  lightGreen: "#9cc4a4",
  green: "#4f9070",
  lightBlue: "#8fb4cf",
  blue: "#3f76a3",
}

/** From top to bottom. */
export type Gradient = readonly [string, string]

export const ART_GLASS_GRADIENTS: Record<SiteStyle, Gradient> = {
  prairie: ["#fdf6e6", "#f4e3c0"],
  usonian: ["#e4edf1", "#f8efdc"],
  organic: ["#fbf6e6", "#e2ebd4"],
}

export const POSTER_GRADIENTS: Record<SiteStyle, Gradient> = {
  prairie: ["#6b2a1b", "#2e140e"],
  usonian: ["#24496b", "#0f1e2e"],
  organic: ["#28503f", "#101f19"],
}

export const COLLECTION_GRADIENT: Gradient = ["#382c21", "#251d17"]

export const UNVISITED_TINTS: Record<SiteStyle, string> = {
  prairie: "#3d2100",
  usonian: "#001c3d",
  organic: "#002914",
}
