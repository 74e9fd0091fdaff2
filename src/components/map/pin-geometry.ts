import type { PinAppearance } from "@/domain/map-pin"
import type { ThemeColor } from "@/lib/theme"

// PinGraphic and the script that renders Android's marker images both draw from this module.

interface PinSize {
  width: number
  height: number
}

interface PinDrawing {
  outlinePath: string
  symbolPath: string
  bodyColor: ThemeColor
  /** The color of the outline and the symbol. */
  detailColor: ThemeColor
}

/** A pin's tip is at the middle of the bottom edge. */
export const PIN_VIEW_BOX = "2 2 28 36"
export const PIN_STROKE_WIDTH = 2

const ROUND_OUTLINE = "M16 37L5.7 23.94a13 13 0 1 1 20.6 0z"
const SQUARE_OUTLINE =
  "M16 37l-5-8H6a3 3 0 0 1-3-3V6a3 3 0 0 1 3-3h20a3 3 0 0 1 3 3v20a3 3 0 0 1-3 3h-5z"

const SYMBOLS = {
  prairie: "M11.5 11.5h9v9h-9z",
  usonian: "M16 10l5.5 10h-11z",
  organic: "M11 16a5 5 0 1 0 10 0a5 5 0 1 0-10 0z",
  dropped: "M16 10l6 6-6 6-6-6z",
}

export function getPinSize(isActive: boolean): PinSize {
  return isActive ? { width: 42, height: 54 } : { width: 28, height: 36 }
}

export function getPinDrawing({ style, isFilled, isCustom }: PinAppearance): PinDrawing {
  const styleColor = style ?? "accent"
  return {
    outlinePath: isCustom ? SQUARE_OUTLINE : ROUND_OUTLINE,
    symbolPath: SYMBOLS[style ?? "dropped"],
    bodyColor: isFilled ? styleColor : "elevated",
    detailColor: isFilled ? "elevated" : styleColor,
  }
}

/** Returns the name of a pin's image in assets/images/pins, such as "prairie-filled-dark". */
export function getPinImageId(
  { style, isFilled, isCustom }: PinAppearance,
  { isActive, isDark }: { isActive: boolean; isDark: boolean },
): string {
  const modifiers = [
    isCustom && "custom",
    isFilled && "filled",
    isActive && "active",
    isDark && "dark",
  ]
  return [style ?? "dropped", ...modifiers.filter(Boolean)].join("-")
}
